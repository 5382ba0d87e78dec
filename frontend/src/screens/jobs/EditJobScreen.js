import { useTranslation } from 'react-i18next';
import { useEditJobMutation, useJobQuery } from '../../api/jobs';
import LoadedScreen from '../../components/lists/LoadedScreen';
import LockedState from '../../components/ui/LockedState';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import JobForm from './JobForm';

export default function EditJobScreen({ route }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { id } = route.params;
  const member = useMember();
  const [editJob] = useEditJobMutation();

  async function save(changes) {
    await editJob({ id, ...changes }).unwrap();
    exit.popTo('Job', { id });
  }

  return (
    <LoadedScreen query={useJobQuery(id)}>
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
          <LockedState message={t('errors.forbidden')} />
        )
      }
    </LoadedScreen>
  );
}
