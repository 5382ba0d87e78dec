import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCollectionMutation } from '../../../api/collections';
import { describeCollection } from '../../../components/lists/CollectionCard';
import HiddenLabel from '../../../components/moderation/HiddenLabel';
import PersonLink from '../../../components/profile/PersonLink';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import useShareActions from '../../../hooks/useShareActions';
import { timeAgo } from '../../../utils/time';
import ContentMenu from '../ContentMenu';
import CollectionSheet from './CollectionSheet';

export default function CollectionHeadingCard({ collection, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const { id, shared, description, resources } = collection;
  const isShareable = shared && !collection.hidden;
  const share = useShareActions({ kind: 'collection', id, isShareable });
  const [deleteCollection] = useDeleteCollectionMutation();

  async function erase() {
    await deleteCollection(id).unwrap();
    navigation.goBack();
  }

  return (
    <Card>
      <Row>
        <PersonLink person={collection.owner} detail={timeAgo(collection.createdAt)} />
        <ContentMenu
          kind="collection"
          id={id}
          authorId={collection.ownerId}
          share={share}
          onEdit={() => setEditing(true)}
          onDelete={erase}
        />
      </Row>
      {collection.hidden && <HiddenLabel explained />}
      <Text variant="header" role="heading" aria-level={2} selectable>
        {collection.title}
      </Text>
      <Text tone="secondary">
        {describeCollection({ shared, resourceCount: resources.length }, t)}
      </Text>
      {description !== '' && (
        <Text variant="reading" selectable>
          {description}
        </Text>
      )}
      {children}
      {editing && <CollectionSheet collection={collection} onClose={() => setEditing(false)} />}
    </Card>
  );
}
