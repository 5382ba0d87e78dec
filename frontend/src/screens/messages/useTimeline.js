import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useMember from '../../hooks/useMember';
import { selectOutbox } from '../../store/chat/slice';

function markOf({ seq }, { readSeq, deliveredSeq }) {
  if (seq <= readSeq) return 'read';
  return seq <= deliveredSeq ? 'delivered' : 'sent';
}

const asRow = (entry) => ({
  message: {
    ...entry,
    ...entry.preview,
    id: entry.uuid,
    sentAt: new Date(entry.queuedAt).toISOString(),
  },
  mark: 'pending',
  refused: entry.refusal && entry,
});

/** Stored messages and then unsent ones, as rows with the newest first. Only one's own have a `mark`. */
export default function useTimeline(conversationId, history) {
  const myId = useMember().id;
  const outbox = useSelector(selectOutbox);
  return useMemo(() => {
    const stored = history.messages.map((message) => ({
      message,
      mark: message.senderId === myId ? markOf(message, history) : undefined,
    }));
    const isUnsentHere = (entry) =>
      entry.conversationId === conversationId &&
      !history.messages.some(({ id }) => id === entry.uuid);
    return [...stored, ...outbox.filter(isUnsentHere).map(asRow)]
      .map((row, index, rows) => ({
        ...row,
        startsDay: index === 0 || !isSameDay(rows[index - 1].message.sentAt, row.message.sentAt),
      }))
      .reverse();
  }, [conversationId, history, myId, outbox]);
}
