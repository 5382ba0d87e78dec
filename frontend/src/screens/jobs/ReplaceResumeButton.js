import { useTranslation } from 'react-i18next';
import { useChangeApplicationMutation } from '../../api/jobs';
import PickerProblem from '../../components/files/PickerProblem';
import TransferProgress from '../../components/files/TransferProgress';
import WriteButton from '../../components/forms/WriteButton';
import { useFeedback } from '../../context/FeedbackContext';
import useFilePicker from '../../hooks/useFilePicker';
import useUpload from '../../hooks/useUpload';
import { describeError } from '../../utils/describeError';

export default function ReplaceResumeButton({ id }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { pick, problem } = useFilePicker('resume');
  const upload = useUpload('resume');
  const [changeApplication] = useChangeApplicationMutation();

  async function replace() {
    const file = await pick();
    if (!file) return;
    const { fileKey } = await upload.send(file);
    const { error } = await changeApplication({ id, resumeKey: fileKey });
    // If it was viewed meanwhile, this button goes and could not show the refusal.
    toast(error ? describeError(error) : t('applications.resumeReplaced'));
  }

  return (
    <>
      <WriteButton
        variant="plain"
        icon="swap-horizontal-outline"
        title={t('applications.replaceResume')}
        onPress={replace}
      />
      <TransferProgress transfer={upload} />
      <PickerProblem problem={problem} />
    </>
  );
}
