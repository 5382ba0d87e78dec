import { useTranslation } from 'react-i18next';
import { useThreadsInfiniteQuery } from '../../api/forum';
import PagedList from '../../components/lists/PagedList';
import ThreadCard from '../../components/lists/ThreadCard';
import EmptyState from '../../components/ui/EmptyState';

export default function MemberThreadsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useThreadsInfiniteQuery({ authorId: route.params.id })}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      empty={<EmptyState icon="chatbubbles-outline" message={t('profile.noThreads')} />}
    />
  );
}
