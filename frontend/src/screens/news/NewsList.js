import { EVENT_PERIODS } from '@chalkbridge/rules/news';
import { useTranslation } from 'react-i18next';
import { useFollowedEventsInfiniteQuery, useNewsInfiniteQuery } from '../../api/news';
import Filters from '../../components/lists/Filters';
import NewsCard from '../../components/lists/NewsCard';
import NoMatches, { isFiltered } from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import { languageFilter } from '../../components/lists/usualFilters';
import EmptyState from '../../components/ui/EmptyState';
import useFilters from '../../hooks/useFilters';
import { optionsOf } from '../../utils/names';

const FILTERS = { latest: ['q', 'language'], events: ['q', 'language', 'when'], mine: ['when'] };

/** One view of the News screen. `children` stand beside its filters. */
export default function NewsList({ view, onBrowse, tabs, children }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters(FILTERS[view]);

  const isMine = view === 'mine';
  const isDated = view !== 'latest';
  const params = isDated ? { ...filters, when: filters.when ?? 'upcoming' } : filters;
  const published = useNewsInfiniteQuery(params, { skip: isMine });
  const followed = useFollowedEventsInfiniteQuery(params, { skip: !isMine });

  const pills = [
    isDated && {
      name: 'when',
      label: t('news.when'),
      options: optionsOf(EVENT_PERIODS, 'news.periods'),
      standard: 'upcoming',
    },
    !isMine && languageFilter(),
  ];

  return (
    <PagedList
      query={isMine ? followed : published}
      header={
        <>
          {tabs}
          <Filters
            key={view}
            searchLabel={!isMine && t('news.search')}
            filters={pills.filter(Boolean)}
            value={filters}
            onChange={setFilters}
          >
            {children}
          </Filters>
        </>
      }
      renderItem={(item) => <NewsCard item={item} />}
      empty={
        isFiltered(filters) ? (
          <NoMatches onClear={() => setFilters({})} />
        ) : (
          <EmptyState
            icon={isDated ? 'calendar-outline' : 'newspaper-outline'}
            message={t(`news.empty.${view}`)}
            action={isMine && { title: t('news.browseEvents'), onPress: onBrowse }}
          />
        )
      }
    />
  );
}
