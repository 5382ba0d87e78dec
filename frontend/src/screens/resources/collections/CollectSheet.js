import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollectionsInfiniteQuery, useSetCollectedMutation } from '../../../api/collections';
import Field from '../../../components/forms/Field';
import { describeCollection } from '../../../components/lists/CollectionCard';
import { AwaitingData } from '../../../components/lists/queryState';
import Sheet from '../../../components/modals/Sheet';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import MenuRow from '../../../components/ui/MenuRow';
import Text from '../../../components/ui/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import useMember from '../../../hooks/useMember';
import { describeError } from '../../../utils/describeError';
import { itemsOf } from '../../../utils/pages';
import CollectionSheet from './CollectionSheet';

function CollectionChoice({ collection, resourceId }) {
  const { t } = useTranslation();
  const [setCollected, { originalArgs: asked, isLoading, error }] = useSetCollectedMutation();
  const holds = asked && !error ? asked.holds : collection.holds;
  return (
    <Field error={error && describeError(error)}>
      <MenuRow
        role="checkbox"
        aria-checked={holds}
        title={collection.title}
        detail={describeCollection(collection, t)}
        trailing={
          <Icon
            name={holds ? 'checkbox' : 'square-outline'}
            tone={holds ? 'primary' : 'secondary'}
            size={26}
          />
        }
        disabled={isLoading}
        onPress={() => setCollected({ id: collection.id, resourceId, holds: !holds })}
      />
    </Field>
  );
}

/** Ticks a resource into or out of the member's collections. */
export default function CollectSheet({ resourceId, onClose }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [creating, setCreating] = useState(false);
  const query = useCollectionsInfiniteQuery({ ownerId: useMember().id, resourceId });
  const collections = query.currentData && itemsOf(query.currentData);

  if (creating) {
    return (
      <CollectionSheet
        resourceIds={[resourceId]}
        onSaved={({ title }) => toast(t('collections.addedTo', { title }))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('collections.addTo')} onClose={onClose}>
      {!collections && <AwaitingData query={query} />}
      {collections?.length === 0 && <Text tone="secondary">{t('collections.none.mine')}</Text>}
      {collections?.map((collection) => (
        <CollectionChoice key={collection.id} collection={collection} resourceId={resourceId} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          size="small"
          title={t('collections.older')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <Button
        variant="tinted"
        icon="add"
        title={t('collections.create')}
        onPress={() => setCreating(true)}
      />
    </Sheet>
  );
}
