import { codeInput } from '@chalkbridge/rules/identity';
import { useTranslation } from 'react-i18next';
import CodeField from '../../components/forms/CodeField';
import SubmitButton from '../../components/forms/SubmitButton';
import StepCard from '../../components/ui/StepCard';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';

/** Proves that the member reads `email`. `onRedeem` sends the code and gives the changed account. */
export default function AddressCodeForm({ email, onRedeem }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { toast } = useFeedback();
  const form = useForm({
    schema: codeInput,
    defaults: { code: '' },
    async onSubmit(proof) {
      const account = await onRedeem(proof);
      toast(t('settings.addressConfirmed', { email: account.email }));
      exit.goBack();
    },
  });
  return (
    <StepCard icon="mail-unread-outline" lead={t('settings.enterCode', { email })}>
      <CodeField form={form} />
      <SubmitButton whileSuspended form={form} title={t('settings.confirm')} />
    </StepCard>
  );
}
