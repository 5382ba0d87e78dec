import { useTranslation } from 'react-i18next';
import { useJobsInfiniteQuery } from '../../api/jobs';
import JobCard from '../../components/lists/JobCard';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/ui/EmptyState';

export default function OrganisationJobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useJobsInfiniteQuery({ orgId: route.params.id })}
      renderItem={(job) => <JobCard job={job} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          message={t('jobs.empty')}
          action={{ title: t('jobs.browse'), onPress: () => navigation.navigate('Jobs') }}
        />
      }
    />
  );
}
