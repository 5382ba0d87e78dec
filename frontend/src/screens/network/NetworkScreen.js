import { useTranslation } from 'react-i18next';
import { usePeopleInfiniteQuery, useSuggestionsInfiniteQuery } from '../../api/network';
import Filters from '../../components/lists/Filters';
import NoMatches, { isFiltered } from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import { countryFilter, languageFilter, levelFilter } from '../../components/lists/usualFilters';
import FoundPersonCard from '../../components/network/FoundPersonCard';
import EmptyState from '../../components/ui/EmptyState';
import Heading from '../../components/ui/Heading';
import useFilters from '../../hooks/useFilters';
import { space } from '../../styles/tokens';
import CircleCard from './CircleCard';

export default function NetworkScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters(['q', 'language', 'level', 'country']);
  const isSearching = isFiltered(filters);
  const matches = usePeopleInfiniteQuery(filters, { skip: !isSearching });
  const suggestions = useSuggestionsInfiniteQuery(undefined, { skip: isSearching });
  const pills = [languageFilter(), levelFilter(), countryFilter()];
  const showCode = { title: t('profile.qr.title'), onPress: () => navigation.navigate('MyQrCode') };

  return (
    <PagedList
      query={isSearching ? matches : suggestions}
      header={
        <>
          <Filters
            searchLabel={t('network.search')}
            filters={pills}
            value={filters}
            onChange={setFilters}
          />
          {!isSearching && (
            <>
              <CircleCard />
              <Heading style={{ marginTop: space.s, marginStart: space.xs }}>
                {t('network.suggested')}
              </Heading>
            </>
          )}
        </>
      }
      renderItem={(person) => <FoundPersonCard person={person} />}
      empty={
        isSearching ? (
          <NoMatches onClear={() => setFilters({})} />
        ) : (
          <EmptyState
            icon="people-outline"
            message={t('network.noSuggestions')}
            action={showCode}
          />
        )
      }
    />
  );
}
