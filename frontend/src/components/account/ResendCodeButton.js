import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import WriteButton from '../forms/WriteButton';

export default function ResendCodeButton({ onResend }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  async function resend() {
    await onResend();
    toast(t('entry.codeResent'));
  }

  return (
    <WriteButton
      whileSuspended
      variant="plain"
      size="small"
      title={t('entry.resendCode')}
      onPress={resend}
    />
  );
}
