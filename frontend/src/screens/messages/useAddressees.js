import { useSelector } from 'react-redux';
import { useConversationsInfiniteQuery } from '../../api/chat';
import { useConnectionsInfiniteQuery } from '../../api/network';
import { selectOnline } from '../../store/connection';
import { isNamed } from '../../utils/names';
import { itemsOf } from '../../utils/pages';

/** The connections to write to. With no signal, they are those whose conversation is on the device. */
export default function useAddressees(q) {
  const online = useSelector(selectOnline);
  const connections = useConnectionsInfiniteQuery({ status: 'accepted', q });
  const conversations = useConversationsInfiniteQuery();
  if (online || !conversations.data) return connections;

  const items = itemsOf(conversations.data)
    .filter(({ context, locked }) => context === 'connection' && !locked)
    .map(({ id, partner }) => ({ id, person: partner }))
    .filter(({ person }) => person && isNamed(person, q));
  return { ...conversations, currentData: { pages: [{ items }] } };
}
