import { passwordChangeInput } from '@chalkbridge/rules/identity';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../api/identity';
import NarrowScreen from '../../components/account/NarrowScreen';
import StepCard from '../../components/account/StepCard';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import { useFeedback } from '../../context/FeedbackContext';
import useForm from '../../hooks/useForm';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    schema: passwordChangeInput,
    defaults: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords).unwrap();
      toast(t('settings.passwordChanged'));
      navigation.goBack();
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
