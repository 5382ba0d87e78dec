import { THREAD_SELECTIONS, THREAD_SORTS, TOPICS } from '@chalkbridge/rules/forum';
import { useTranslation } from 'react-i18next';
import { useThreadsInfiniteQuery } from '../../api/forum';
import Filters from '../../components/lists/Filters';
import NoMatches, { isFiltered } from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import ThreadCard from '../../components/lists/ThreadCard';
import { languageFilter, levelFilter, sortFilter } from '../../components/lists/usualFilters';
import Column from '../../components/ui/Column';
import CreateButton from '../../components/ui/CreateButton';
import EmptyState from '../../components/ui/EmptyState';
import Segments from '../../components/ui/Segments';
import useFilters from '../../hooks/useFilters';
import useView from '../../hooks/useView';
import { optionsOf } from '../../utils/names';

const VIEWS = ['all', ...THREAD_SELECTIONS];

export default function ForumScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters(['q', 'language', 'level', 'topic', 'sort']);
  const [show, setShow] = useView('show', VIEWS);
  const threads = useThreadsInfiniteQuery(show === 'all' ? filters : { ...filters, show });
  const ask = { title: t('forum.newThread'), onPress: () => navigation.navigate('NewThread') };
  const browse = { title: t('forum.seeAll'), variant: 'outline', onPress: () => setShow('all') };

  const pills = [
    languageFilter(),
    levelFilter(),
    { name: 'topic', label: t('forum.topic'), options: optionsOf(TOPICS, 'forum.topics') },
    sortFilter('forum', THREAD_SORTS, filters.q),
  ];

  return (
    <>
      <PagedList
        query={threads}
        header={
          <Column>
            <Segments
              label={t('forum.show')}
              options={optionsOf(VIEWS, 'forum.selections')}
              value={show}
              onChange={setShow}
            />
            <Filters
              searchLabel={t('forum.search')}
              filters={pills}
              value={filters}
              onChange={setFilters}
            />
          </Column>
        }
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          isFiltered(filters) ? (
            <NoMatches onClear={() => setFilters({})} />
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              message={t(`forum.empty.${show}`)}
              action={['all', 'mine'].includes(show) ? ask : browse}
            />
          )
        }
      />
      <CreateButton label={ask.title} onPress={ask.onPress} />
    </>
  );
}
