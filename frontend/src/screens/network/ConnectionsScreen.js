import { useTranslation } from 'react-i18next';
import { useConnectionsInfiniteQuery } from '../../api/network';
import NoMatches from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import PersonCard from '../../components/lists/PersonCard';
import SearchFilter from '../../components/lists/SearchFilter';
import useFilters from '../../hooks/useFilters';
import NobodyYet from './NobodyYet';

export default function ConnectionsScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters(['q']);
  const connections = useConnectionsInfiniteQuery({ status: 'accepted', ...filters });
  return (
    <PagedList
      query={connections}
      header={
        <SearchFilter label={t('network.searchMine')} value={filters} onChange={setFilters} />
      }
      renderItem={({ person }) => <PersonCard person={person} />}
      empty={
        filters.q ? (
          <NoMatches onClear={() => setFilters({})} />
        ) : (
          <NobodyYet icon="people-outline" message={t('network.noConnections')} />
        )
      }
    />
  );
}
