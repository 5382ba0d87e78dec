import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionsInfiniteQuery } from '../../api/network';
import NoMatches from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import PersonCard from '../../components/lists/PersonCard';
import SearchBox from '../../components/ui/SearchBox';
import NobodyYet from './NobodyYet';

export default function ConnectionsScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const connections = useConnectionsInfiniteQuery({ status: 'accepted', q: q || undefined });
  return (
    <PagedList
      query={connections}
      header={<SearchBox label={t('network.searchMine')} value={q} onSearch={setQ} />}
      renderItem={({ person }) => <PersonCard person={person} />}
      empty={
        q ? (
          <NoMatches onClear={() => setQ('')} />
        ) : (
          <NobodyYet icon="people-outline" message={t('network.noConnections')} />
        )
      }
    />
  );
}
