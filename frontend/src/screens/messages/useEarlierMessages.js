import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectOnline } from '../../store/connection';

/** A list reports its end only once, so the wish for more stands through a time offline. */
export default function useEarlierMessages(conversationId, { messages, hasEarlier }) {
  const { messenger } = useStore().services;
  const online = useSelector(selectOnline);
  const [wish, setWish] = useState({});
  const [error, setError] = useState();
  const firstSeq = messages[0]?.seq;
  const isDue = Boolean(hasEarlier) && online && wish.before === firstSeq;

  useEffect(() => {
    setError(undefined);
    if (isDue) messenger.loadEarlier(conversationId).catch(setError);
  }, [conversationId, isDue, messenger, wish]);

  return { error, isFetching: isDue && !error, ask: () => setWish({ before: firstSeq }) };
}
