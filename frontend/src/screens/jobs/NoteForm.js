import { noteInput } from '@chalkbridge/rules/applications';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeApplicationMutation } from '../../api/jobs';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Card from '../../components/ui/Card';
import { useFeedback } from '../../context/FeedbackContext';
import useForm from '../../hooks/useForm';

export default function NoteForm({ application: { id, note } }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [changeApplication] = useChangeApplicationMutation();
  const form = useForm({
    schema: noteInput,
    defaults: { note },
    draft: `applicantNote:${id}`,
    async onSubmit(changes) {
      await changeApplication({ id, ...changes }).unwrap();
      toast(t('applications.noteSaved'));
    },
  });
  const isChanged = useWatch({ control: form.control, name: 'note' }) !== note;

  return (
    <Card>
      <TextField
        form={form}
        name="note"
        label={t('applications.note')}
        hint={t('applications.noteHint')}
        multiline
      />
      {isChanged && (
        <SubmitButton form={form} variant="tinted" title={t('applications.saveNote')} />
      )}
    </Card>
  );
}
