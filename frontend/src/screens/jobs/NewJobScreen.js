import { isOrganisation } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { usePostJobMutation } from '../../api/jobs';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import useMember from '../../hooks/useMember';
import { deviceTimeZone } from '../../utils/deviceTimeZone';
import JobForm from './JobForm';

export default function NewJobScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const [postJob] = usePostJobMutation();

  async function publish(job) {
    const { id } = await postJob({ ...job, timeZone: deviceTimeZone() }).unwrap();
    if (navigation.isFocused()) navigation.replace('Job', { id });
  }

  if (!isOrganisation(member))
    return <EmptyState icon="lock-closed-outline" message={t('errors.organisations_only')} />;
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
