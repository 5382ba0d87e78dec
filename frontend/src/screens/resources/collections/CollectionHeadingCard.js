import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCollectionMutation } from '../../../api/collections';
import { describeCollection } from '../../../components/lists/CollectionCard';
import ContentMenu from '../../../components/modals/ContentMenu';
import Byline from '../../../components/profile/Byline';
import Card from '../../../components/ui/Card';
import Heading from '../../../components/ui/Heading';
import Text from '../../../components/ui/Text';
import useExit from '../../../hooks/useExit';
import useShareActions from '../../../hooks/useShareActions';
import { timeAgo } from '../../../utils/time';
import CollectionSheet from './CollectionSheet';

export default function CollectionHeadingCard({ collection, children }) {
  const { t } = useTranslation();
  const exit = useExit();
  const [editing, setEditing] = useState(false);
  const { id, shared, description, resources } = collection;
  const isShareable = shared && !collection.hidden;
  const share = useShareActions({ kind: 'collection', id, isShareable });
  const [deleteCollection] = useDeleteCollectionMutation();

  async function erase() {
    await deleteCollection(id).unwrap();
    exit.goBack();
  }

  return (
    <Card>
      <Byline
        person={collection.owner}
        detail={timeAgo(collection.createdAt)}
        hidden={collection.hidden}
      >
        <ContentMenu
          kind="collection"
          id={id}
          authorId={collection.ownerId}
          share={share}
          deleting="library.deleting.collection"
          onEdit={() => setEditing(true)}
          onDelete={erase}
        />
      </Byline>
      <Heading variant="header" selectable>
        {collection.title}
      </Heading>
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
