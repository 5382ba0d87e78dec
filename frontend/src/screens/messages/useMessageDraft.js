import { useSelector, useStore } from 'react-redux';
import { draftChanged, draftDropped } from '../../store/drafts';

const BLANK = { text: '' };

/** Gives a conversation's draft, a function that changes some of it, and one that clears it. */
export default function useMessageDraft(conversationId) {
  const store = useStore();
  const key = `message:${conversationId}`;
  const select = (state) => state.drafts[key] ?? BLANK;
  const clear = () => store.dispatch(draftDropped(key));

  function change(changes) {
    const values = { ...select(store.getState()), ...changes };
    if (Object.values(values).some(Boolean)) store.dispatch(draftChanged({ key, values }));
    else clear();
  }

  return [useSelector(select), change, clear];
}
