import { useTranslation } from 'react-i18next';
import { useResourcesInfiniteQuery } from '../../api/library';
import NoMatches, { isFiltered } from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import ResourceCard from '../../components/lists/ResourceCard';
import LibraryFilters from './LibraryFilters';
import ResourceMenu from './ResourceMenu';
import useLibraryFilters from './useLibraryFilters';

export default function OwnedResourceList({ ownerId, empty }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useLibraryFilters();
  const resources = useResourcesInfiniteQuery({ ...filters, ownerId });
  const menuFor = (resource) => (
    <ResourceMenu resource={resource} label={t('library.actionsFor', { title: resource.title })} />
  );
  return (
    <PagedList
      query={resources}
      header={<LibraryFilters value={filters} onChange={setFilters} />}
      renderItem={(resource) => <ResourceCard resource={resource} menu={menuFor(resource)} />}
      empty={isFiltered(filters) ? <NoMatches onClear={() => setFilters({})} /> : empty}
    />
  );
}
