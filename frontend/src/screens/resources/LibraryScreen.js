import { useTranslation } from 'react-i18next';
import { useResourcesInfiniteQuery } from '../../api/library';
import NoMatches, { isFiltered } from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import ResourceCard from '../../components/lists/ResourceCard';
import Column from '../../components/ui/Column';
import CreateButton from '../../components/ui/CreateButton';
import EmptyState from '../../components/ui/EmptyState';
import LibraryFilters from './LibraryFilters';
import Shelves from './Shelves';
import useLibraryFilters from './useLibraryFilters';

export default function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useLibraryFilters();
  const resources = useResourcesInfiniteQuery(filters);
  const upload = () => navigation.navigate('UploadResource');

  return (
    <>
      <PagedList
        query={resources}
        header={
          <Column gap="xs">
            <LibraryFilters value={filters} onChange={setFilters} />
            {!isFiltered(filters) && <Shelves />}
          </Column>
        }
        renderItem={(resource) => <ResourceCard resource={resource} />}
        empty={
          isFiltered(filters) ? (
            <NoMatches onClear={() => setFilters({})} />
          ) : (
            <EmptyState
              icon="library-outline"
              message={t('library.empty')}
              action={{ title: t('library.upload'), icon: 'cloud-upload-outline', onPress: upload }}
            />
          )
        }
      />
      <CreateButton label={t('library.share')} onPress={upload} />
    </>
  );
}
