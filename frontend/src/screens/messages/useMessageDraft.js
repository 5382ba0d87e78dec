import { useDispatch, useSelector } from 'react-redux';
import { draftChanged, draftDropped } from '../../store/drafts';

const BLANK = { text: '' };

const keyOf = (conversationId) => `message:${conversationId}`;
const selectDraft = (state, conversationId) => state.drafts[keyOf(conversationId)] ?? BLANK;

export const changeMessageDraft = (conversationId, changes) => (dispatch, getState) => {
  const key = keyOf(conversationId);
  const values = { ...selectDraft(getState(), conversationId), ...changes };
  dispatch(Object.values(values).some(Boolean) ? draftChanged({ key, values }) : draftDropped(key));
};

/** Gives a conversation's draft, a function that changes some of it, and one that clears it. */
export default function useMessageDraft(conversationId) {
  const dispatch = useDispatch();
  return [
    useSelector((state) => selectDraft(state, conversationId)),
    (changes) => dispatch(changeMessageDraft(conversationId, changes)),
    () => dispatch(draftDropped(keyOf(conversationId))),
  ];
}
