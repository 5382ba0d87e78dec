import { useNavigation } from '@react-navigation/native';
import { useDeleteResourceMutation } from '../../api/library';
import ContentMenu from '../../components/modals/ContentMenu';
import useShareActions from '../../hooks/useShareActions';

export default function ResourceMenu({ resource, label, onDeleted }) {
  const { id, title, ownerId, status } = resource;
  const navigation = useNavigation();
  const [deleteResource] = useDeleteResourceMutation();
  const share = useShareActions({ kind: 'resource', id, title, isShareable: status === 'ready' });
  return (
    <ContentMenu
      kind="resource"
      id={id}
      authorId={ownerId}
      label={label}
      share={share}
      deleting="library.deleting.resource"
      onEdit={() => navigation.navigate('EditResource', { id })}
      onDelete={() => deleteResource(id).unwrap().then(onDeleted)}
    />
  );
}
