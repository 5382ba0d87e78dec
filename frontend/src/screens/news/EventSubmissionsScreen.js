import { isModerator } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useEventSubmissionsInfiniteQuery } from '../../api/news';
import NewsCard from '../../components/lists/NewsCard';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/ui/EmptyState';
import useMember from '../../hooks/useMember';
import useWriteAction from './useWriteAction';

export default function EventSubmissionsScreen() {
  const { t } = useTranslation();
  const message = t(isModerator(useMember()) ? 'news.empty.queue' : 'news.empty.own');
  const write = useWriteAction();
  return (
    <PagedList
      query={useEventSubmissionsInfiniteQuery()}
      renderItem={(item) => <NewsCard item={item} withStatus />}
      empty={<EmptyState icon="file-tray-outline" message={message} action={write} />}
    />
  );
}
