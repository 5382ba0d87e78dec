import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyApplicationsInfiniteQuery } from '../../api/jobs';
import StatusBadge from '../../components/jobs/StatusBadge';
import CardFooter from '../../components/lists/CardFooter';
import PagedList from '../../components/lists/PagedList';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Text from '../../components/ui/Text';

export default function MyApplicationList({ switcher, onBrowse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useMyApplicationsInfiniteQuery()}
      header={switcher}
      renderItem={({ id, jobTitle, status, organisation, createdAt }) => (
        <Card onPress={() => navigation.navigate('Application', { id })}>
          <Text variant="title" numberOfLines={3}>
            {jobTitle ?? t('jobs.unavailable')}
          </Text>
          <StatusBadge isMine status={status} />
          <CardFooter person={organisation} time={createdAt} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="document-text-outline"
          message={t('applications.noneSent')}
          action={{ title: t('jobs.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
