import { codeInput } from '@chalkbridge/rules/identity';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StepCard from '../../components/account/StepCard';
import CodeField from '../../components/forms/CodeField';
import SubmitButton from '../../components/forms/SubmitButton';
import { useFeedback } from '../../context/FeedbackContext';
import useForm from '../../hooks/useForm';

/** Proves that the member reads `email`. `onRedeem` sends the code and gives the changed account. */
export default function AddressCodeForm({ email, onRedeem }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const form = useForm({
    schema: codeInput,
    defaults: { code: '' },
    async onSubmit(proof) {
      const account = await onRedeem(proof);
      toast(t('settings.addressConfirmed', { email: account.email }));
      navigation.goBack();
    },
  });
  return (
    <StepCard icon="mail-unread-outline" lead={t('settings.enterCode', { email })}>
      <CodeField form={form} />
      <SubmitButton whileSuspended form={form} title={t('settings.confirm')} />
    </StepCard>
  );
}
