import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollectionsInfiniteQuery } from '../../../api/collections';
import CollectionCard from '../../../components/lists/CollectionCard';
import PagedList from '../../../components/lists/PagedList';
import CreateButton from '../../../components/ui/CreateButton';
import EmptyState from '../../../components/ui/EmptyState';
import Segments from '../../../components/ui/Segments';
import useMember from '../../../hooks/useMember';
import useView from '../../../hooks/useView';
import { optionsOf } from '../../../utils/names';
import CollectionSheet from './CollectionSheet';

const VIEWS = ['mine', 'everyone'];

export default function CollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const [view, setView] = useView('view', VIEWS);
  const [creating, setCreating] = useState(false);
  const collections = useCollectionsInfiniteQuery(view === 'mine' ? { ownerId: member.id } : {});
  const create = { title: t('collections.create'), onPress: () => setCreating(true) };
  return (
    <>
      <PagedList
        query={collections}
        header={
          <Segments
            label={t('collections.title')}
            options={optionsOf(VIEWS, 'collections.views')}
            value={view}
            onChange={setView}
          />
        }
        renderItem={(collection) => <CollectionCard collection={collection} />}
        empty={
          <EmptyState
            icon="albums-outline"
            message={t(`collections.none.${view}`)}
            action={create}
          />
        }
      />
      <CreateButton label={create.title} onPress={create.onPress} />
      {creating && (
        <CollectionSheet
          onSaved={({ id }) => navigation.navigate('Collection', { id })}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
