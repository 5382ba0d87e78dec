import { useSelector } from 'react-redux';
import { selectListedConversation } from '../../api/chat';
import { selectHistory } from '../../store/chat/slice';

/** Until a conversation has been fetched, its entry in the list stands in for it. */
export default function useConversation(id) {
  return useSelector(
    (state) => selectHistory(state, id).conversation ?? selectListedConversation(state, id),
  );
}
