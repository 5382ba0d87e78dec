import { applicationInput } from '@chalkbridge/rules/applications';
import { chosenFile } from '@chalkbridge/rules/files';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApplyMutation, useLastResumeQuery } from '../../api/jobs';
import TransferProgress from '../../components/files/TransferProgress';
import FileField from '../../components/forms/FileField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import Notice from '../../components/ui/Notice';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';
import useUpload from '../../hooks/useUpload';
import { personName } from '../../utils/names';

// The field keeps the API's name, so that a refusal of the file stands beside it.
const schema = applicationInput.extend({ resumeKey: chosenFile });

export default function ApplyForm({ job }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { toast } = useFeedback();
  const upload = useUpload('resume');
  const lastResume = useLastResumeQuery().data?.resume;
  const [apply] = useApplyMutation();
  const form = useForm({
    schema,
    draft: `apply:${job.id}`,
    defaults: { coverNote: '', resumeKey: null },
    async onSubmit({ coverNote, resumeKey: file }) {
      const resume = file.fileKey ? file : await upload.send(file);
      // If what follows fails, the next try need not send the file again.
      form.setValue('resumeKey', resume);
      const { id } = await apply({ jobId: job.id, coverNote, resumeKey: resume.fileKey }).unwrap();
      toast(t('applications.wasSent'));
      exit.replace('Application', { id });
    },
  });
  const chosen = useWatch({ control: form.control, name: 'resumeKey' });

  return (
    <>
      <Card>
        <FileField
          form={form}
          name="resumeKey"
          purpose="resume"
          label={t('applications.resume')}
          disabled={upload.isActive}
        />
        {lastResume && lastResume.fileKey !== chosen?.fileKey && (
          <MenuRow
            icon="time-outline"
            title={t('applications.useLastResume')}
            detail={lastResume.fileName}
            disabled={upload.isActive}
            onPress={() => form.setValue('resumeKey', lastResume, { shouldValidate: true })}
          />
        )}
      </Card>
      <Card>
        <TextField
          form={form}
          name="coverNote"
          label={t('applications.coverNote')}
          hint={t('applications.coverNoteHint')}
          multiline
          rows={6}
        />
      </Card>
      <Notice
        icon="eye-outline"
        message={t('applications.sharesProfile', { name: personName(job.organisation) })}
      />
      <TransferProgress transfer={upload} />
      {!upload.isActive && (
        <SubmitButton form={form} icon="paper-plane-outline" title={t('applications.send')} />
      )}
    </>
  );
}
