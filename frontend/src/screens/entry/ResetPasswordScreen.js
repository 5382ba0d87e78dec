import { resetInput } from '@chalkbridge/rules/identity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskForResetMutation } from '../../api/identity';
import ResendCodeButton from '../../components/account/ResendCodeButton';
import EmailField from '../../components/forms/EmailField';
import SubmitButton from '../../components/forms/SubmitButton';
import Button from '../../components/ui/Button';
import NarrowScreen from '../../components/ui/NarrowScreen';
import StepCard from '../../components/ui/StepCard';
import useForm from '../../hooks/useForm';
import NewPasswordForm from './NewPasswordForm';

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState();
  const [askForReset] = useAskForResetMutation();
  const form = useForm({
    schema: resetInput,
    defaults: { email: '' },
    draft: 'reset',
    async onSubmit({ email }) {
      await askForReset({ email }).unwrap();
      setSentTo(email);
    },
  });

  if (sentTo) {
    return (
      <NarrowScreen>
        <NewPasswordForm email={sentTo} />
        <ResendCodeButton onResend={() => askForReset({ email: sentTo }).unwrap()} />
        <Button
          variant="plain"
          size="small"
          title={t('entry.otherAddress')}
          onPress={() => setSentTo()}
        />
      </NarrowScreen>
    );
  }
  return (
    <NarrowScreen>
      <StepCard icon="key-outline" lead={t('entry.resetIntro')}>
        <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submit} />
        <SubmitButton form={form} title={t('entry.sendCode')} />
      </StepCard>
      {/* A phone short of memory closes the app while its owner reads the mail. */}
      <Button
        variant="plain"
        size="small"
        title={t('entry.haveCode')}
        onPress={form.handleSubmit(({ email }) => setSentTo(email))}
      />
    </NarrowScreen>
  );
}
