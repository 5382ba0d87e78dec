import { useTranslation } from 'react-i18next';
import { useEditJobMutation, useJobQuery } from '../../api/jobs';
import QueryScreen from '../../components/lists/QueryScreen';
import EmptyState from '../../components/ui/EmptyState';
import useMember from '../../hooks/useMember';
import JobForm from './JobForm';

export default function EditJobScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const member = useMember();
  const [editJob] = useEditJobMutation();

  async function save(changes) {
    await editJob({ id, ...changes }).unwrap();
    if (navigation.isFocused()) navigation.popTo('Job', { id });
  }

  return (
    <QueryScreen query={useJobQuery(id)}>
      {(job) =>
        job.orgId === member.id ? (
          <JobForm
            key={job.editedAt + job.deadline}
            job={job}
            draft={`editJob:${id}`}
            submitTitle={t('common.save')}
            onSubmit={save}
          />
        ) : (
          <EmptyState icon="lock-closed-outline" message={t('errors.forbidden')} />
        )
      }
    </QueryScreen>
  );
}
