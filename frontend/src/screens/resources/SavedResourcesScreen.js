import { useTranslation } from 'react-i18next';
import { useSavedResourcesInfiniteQuery, useSetSavedMutation } from '../../api/library';
import PagedList from '../../components/lists/PagedList';
import ResourceCard from '../../components/lists/ResourceCard';
import ActionMenu from '../../components/modals/ActionMenu';
import NothingGathered from './NothingGathered';

export default function SavedResourcesScreen() {
  const { t } = useTranslation();
  const saved = useSavedResourcesInfiniteQuery();
  const [setSaved] = useSetSavedMutation();
  const menuFor = ({ id, title }) => (
    <ActionMenu
      label={t('library.actionsFor', { title })}
      actions={[
        {
          title: t('library.unsave'),
          icon: 'bookmark-outline',
          onPress: () => setSaved({ id, saved: false }).unwrap(),
        },
      ]}
    />
  );
  return (
    <PagedList
      query={saved}
      renderItem={(resource) => <ResourceCard resource={resource} menu={menuFor(resource)} />}
      empty={<NothingGathered icon="bookmark-outline" message={t('library.noneSaved')} />}
    />
  );
}
