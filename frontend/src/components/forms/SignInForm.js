import { signInInput } from '@chalkbridge/rules/identity';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignInMutation } from '../../api/identity';
import useForm from '../../hooks/useForm';
import { enterAccount } from '../../store/account';
import Column from '../ui/Column';
import PasswordField from './PasswordField';
import SubmitButton from './SubmitButton';
import TextField from './TextField';

export default function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm({
    schema: signInInput,
    defaults: { email: '', password: '' },
    onSubmit: async (login) => dispatch(enterAccount(await signIn(login).unwrap())),
  });
  return (
    <Column gap="l">
      <TextField
        form={form}
        name="email"
        label={t('entry.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <PasswordField form={form} name="password" label={t('entry.password')} />
      <SubmitButton form={form} title={t('entry.signIn')} />
    </Column>
  );
}
