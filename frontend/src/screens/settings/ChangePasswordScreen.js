import { passwordChangeInput } from '@chalkbridge/rules/identity';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../api/identity';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import NarrowScreen from '../../components/ui/NarrowScreen';
import StepCard from '../../components/ui/StepCard';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const exit = useExit();
  const { toast } = useFeedback();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    schema: passwordChangeInput,
    defaults: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords).unwrap();
      toast(t('settings.passwordChanged'));
      exit.goBack();
    },
  });
  return (
    <NarrowScreen>
      <StepCard icon="key-outline" lead={t('settings.changePasswordIntro')}>
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('settings.currentPassword')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          form={form}
          name="newPassword"
          isNew
          label={t('entry.newPassword')}
          hint={t('entry.passwordHint')}
        />
        <SubmitButton whileSuspended form={form} title={t('common.save')} />
      </StepCard>
    </NarrowScreen>
  );
}
