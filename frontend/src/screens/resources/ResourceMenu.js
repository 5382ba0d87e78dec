import { useNavigation } from '@react-navigation/native';
import { useDeleteResourceMutation } from '../../api/library';
import ContentMenu from './ContentMenu';

export default function ResourceMenu({ resource: { id, ownerId }, label, onDeleted }) {
  const navigation = useNavigation();
  const [deleteResource] = useDeleteResourceMutation();
  return (
    <ContentMenu
      kind="resource"
      id={id}
      authorId={ownerId}
      label={label}
      onEdit={() => navigation.navigate('EditResource', { id })}
      onDelete={() => deleteResource(id).unwrap().then(onDeleted)}
    />
  );
}
