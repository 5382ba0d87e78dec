import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useJobsInfiniteQuery } from '../../api/jobs';
import JobCard from '../../components/lists/JobCard';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/ui/EmptyState';
import useMember from '../../hooks/useMember';

export default function OwnJobList({ switcher }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useJobsInfiniteQuery({ orgId: useMember().id, status: 'any' });
  return (
    <PagedList
      query={jobs}
      header={switcher}
      renderItem={(job) => <JobCard job={job} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          message={t('jobs.nonePosted')}
          action={{ title: t('jobs.postFirst'), onPress: () => navigation.navigate('NewJob') }}
        />
      }
    />
  );
}
