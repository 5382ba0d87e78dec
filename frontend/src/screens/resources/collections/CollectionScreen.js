import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollectionQuery } from '../../../api/collections';
import QueryScreen from '../../../components/lists/QueryScreen';
import ResourceCard from '../../../components/lists/ResourceCard';
import Button from '../../../components/ui/Button';
import useMember from '../../../hooks/useMember';
import NothingGathered from '../NothingGathered';
import ArrangeCard from './ArrangeCard';
import CollectionHeadingCard from './CollectionHeadingCard';

function Contents({ collection }) {
  const { t } = useTranslation();
  const isMine = useMember().id === collection.ownerId;
  const [arranging, setArranging] = useState(false);
  const isEmpty = collection.resources.length === 0;
  return (
    <>
      <CollectionHeadingCard collection={collection}>
        {isMine && !isEmpty && (
          <Button
            variant={arranging ? 'primary' : 'tinted'}
            size="small"
            icon={arranging ? 'checkmark' : 'swap-vertical'}
            title={t(arranging ? 'common.done' : 'collections.arrange')}
            onPress={() => setArranging(!arranging)}
          />
        )}
      </CollectionHeadingCard>
      {isEmpty && (
        <NothingGathered
          icon="albums-outline"
          message={t(isMine ? 'collections.howToFill' : 'collections.empty')}
        />
      )}
      {collection.resources.map((resource, index) =>
        arranging ? (
          <ArrangeCard key={resource.id} collection={collection} index={index} />
        ) : (
          <ResourceCard key={resource.id} resource={resource} position={index + 1} />
        ),
      )}
    </>
  );
}

export default function CollectionScreen({ route }) {
  return (
    <QueryScreen query={useCollectionQuery(route.params.id)}>
      {(collection) => <Contents collection={collection} />}
    </QueryScreen>
  );
}
