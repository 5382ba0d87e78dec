import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import useMember from '../../hooks/useMember';
import { selectHistory } from '../../store/chat/slice';

function onAppState(react) {
  const subscription = AppState.addEventListener('change', react);
  return () => subscription.remove();
}
const isAppInFront = () => AppState.currentState !== 'background';

/** A conversation's history. While the member is looking, it keeps up and counts as read. */
export default function useReading(conversationId) {
  const { chat, messenger } = useStore().services;
  const member = useMember();
  const history = useSelector((state) => selectHistory(state, conversationId));
  const isInFront = useSyncExternalStore(onAppState, isAppInFront);
  const isLooking = useIsFocused() && isInFront;

  useEffect(
    () => (isLooking ? messenger.follow(conversationId) : undefined),
    [conversationId, isLooking, messenger],
  );

  // A message beyond a gap would also mark the missing ones, which nobody has seen yet.
  const seq = history.messages.findLast(
    (message) =>
      message.senderId !== member.id && message.seq <= history.syncedSeq && !message.readAt,
  )?.seq;

  useEffect(() => {
    if (!isLooking || !seq) return undefined;
    const markRead = () => chat.signal('message:read', { conversationId, seq });
    markRead();
    return chat.on('connect', markRead);
  }, [chat, conversationId, isLooking, seq]);

  return history;
}
