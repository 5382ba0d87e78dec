import { resetConfirmInput } from '@chalkbridge/rules/identity';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useResetPasswordMutation } from '../../api/identity';
import CodeField from '../../components/forms/CodeField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import StepCard from '../../components/ui/StepCard';
import useForm from '../../hooks/useForm';
import { enterAccount } from '../../store/account';

export default function NewPasswordForm({ email }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    schema: resetConfirmInput,
    defaults: { code: '', password: '' },
    toInput: (values) => ({ ...values, email }),
    onSubmit: async (proof) => dispatch(enterAccount(await resetPassword(proof).unwrap())),
  });
  return (
    <StepCard icon="mail-outline" lead={t('entry.resetSent', { email })}>
      <CodeField form={form} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('entry.newPassword')}
        hint={t('entry.passwordHint')}
      />
      <SubmitButton form={form} title={t('entry.savePassword')} />
    </StepCard>
  );
}
