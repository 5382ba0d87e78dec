import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSignInMutation, useSignUpMutation } from '../../api/identity';
import CheckField from '../../components/forms/CheckField';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import MenuRow from '../../components/ui/MenuRow';
import useForm from '../../hooks/useForm';
import { enterAccount } from '../../store/account';
import { draftChanged } from '../../store/drafts';
import { deviceTimeZone } from '../../utils/deviceTimeZone';

const loadRules = () => import('@chalkbridge/rules/identity');
const loadSignIn = async () => (await loadRules()).signInInput;
const loadSignUp = async () => (await loadRules()).signUpInput;

// The server takes signing up as acceptance, so this refusal is the form's own.
const NOT_ACCEPTED = {
  code: 'invalid_input',
  fields: { accepted: { code: 'rules_not_accepted' } },
};

/** Signing in and signing up are one form, so that switching between them keeps the typing. */
export default function LoginForm({ isNew }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    loadSchema: isNew ? loadSignUp : loadSignIn,
    defaults: { email: '', password: '', accepted: false },
    async onSubmit({ email, password }) {
      if (isNew && !form.getValues('accepted')) throw NOT_ACCEPTED;
      const login = { email, password, timeZone: deviceTimeZone() };
      const call = isNew ? signUp({ ...login, locale: i18n.language }) : signIn(login);
      await dispatch(enterAccount(await call.unwrap()));
    },
  });

  const { clearErrors } = form;
  useEffect(() => {
    clearErrors();
  }, [isNew, clearErrors]);

  // Not a route parameter, which would put the address into a shared computer's history.
  function openReset() {
    dispatch(draftChanged({ key: 'reset', values: { email: form.getValues('email') } }));
    navigation.navigate('ResetPassword');
  }

  return (
    <Column gap="m">
      <EmailField form={form} />
      <PasswordField
        form={form}
        name="password"
        isNew={isNew}
        label={t('entry.password')}
        hint={isNew && t('entry.passwordHint')}
      />
      {isNew && (
        <View>
          <MenuRow
            icon="reader-outline"
            title={t('entry.readRules')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <MenuRow
            icon="lock-closed-outline"
            title={t('privacy.notice')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          <CheckField form={form} name="accepted" label={t('entry.acceptRules')} />
        </View>
      )}
      <SubmitButton form={form} title={isNew ? t('entry.createAccount') : t('entry.signIn')} />
      {!isNew && (
        <Button variant="plain" size="small" title={t('entry.forgot')} onPress={openReset} />
      )}
    </Column>
  );
}
