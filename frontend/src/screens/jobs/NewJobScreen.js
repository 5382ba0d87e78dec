import { isOrganisation } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { usePostJobMutation } from '../../api/jobs';
import LockedState from '../../components/ui/LockedState';
import Screen from '../../components/ui/Screen';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import { deviceTimeZone } from '../../utils/deviceTimeZone';
import JobForm from './JobForm';

export default function NewJobScreen() {
  const { t } = useTranslation();
  const exit = useExit();
  const member = useMember();
  const [postJob] = usePostJobMutation();

  async function publish(job) {
    const { id } = await postJob({ ...job, timeZone: deviceTimeZone() }).unwrap();
    exit.replace('Job', { id });
  }

  if (!isOrganisation(member)) return <LockedState message={t('errors.organisations_only')} />;
  const { languages, levels, country } = member.profile;
  return (
    <Screen>
      <JobForm
        job={{ language: languages[0], levels, country }}
        draft="newJob"
        submitTitle={t('jobs.publish')}
        onSubmit={publish}
      />
    </Screen>
  );
}
