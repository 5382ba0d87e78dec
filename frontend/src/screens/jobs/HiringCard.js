import { reopenInput } from '@chalkbridge/rules/jobs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReopenJobMutation } from '../../api/jobs';
import SubmitButton from '../../components/forms/SubmitButton';
import ApplicantTally from '../../components/jobs/ApplicantTally';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import useForm from '../../hooks/useForm';
import DeadlineField from './DeadlineField';

function ReopenForm({ job: { id, deadlinePassed } }) {
  const { t } = useTranslation();
  const [reopenJob] = useReopenJobMutation();
  const form = useForm({
    schema: reopenInput,
    defaults: { deadline: null },
    toInput: (values) => (deadlinePassed ? values : {}),
    onSubmit: (changes) => reopenJob({ id, ...changes }).unwrap(),
  });
  return (
    <>
      {deadlinePassed && <DeadlineField form={form} label={t('jobs.newDeadline')} />}
      <SubmitButton
        form={form}
        variant="tinted"
        icon="lock-open-outline"
        title={t('jobs.reopen')}
      />
    </>
  );
}

export default function HiringCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ApplicantTally job={job} />
      <Button
        icon="people-outline"
        title={t('applications.review')}
        onPress={() => navigation.navigate('Applicants', { id: job.id })}
      />
      {job.status === 'closed' && <ReopenForm job={job} />}
    </Card>
  );
}
