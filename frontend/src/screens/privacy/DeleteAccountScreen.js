import { canHostWorkshops } from '@chalkbridge/rules/permissions';
import { deletionInput } from '@chalkbridge/rules/privacy';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import CheckField from '../../components/forms/CheckField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import Button from '../../components/ui/Button';
import NarrowScreen from '../../components/ui/NarrowScreen';
import StepCard from '../../components/ui/StepCard';
import { useFeedback } from '../../context/FeedbackContext';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';
import { deleteAccount } from '../../store/account';
import Points from './Points';

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const dispatch = useDispatch();
  const member = useMember();
  const form = useForm({
    schema: deletionInput,
    defaults: { password: '', erasePosts: false },
    async onSubmit(request) {
      const confirmed = await confirm({
        title: t('deletion.question'),
        message: t('deletion.warning', { email: member.email }),
        confirmLabel: t('deletion.confirm'),
        destructive: true,
      });
      if (!confirmed) return;
      await dispatch(deleteAccount(request));
      toast(t('deletion.done'));
    },
  });
  return (
    <NarrowScreen>
      {member.profile && (
        <StepCard>
          <Points
            points={[
              ['trash-outline', t('deletion.removed')],
              canHostWorkshops(member) && ['calendar-outline', t('deletion.cancelled')],
              ['chatbubbles-outline', t('deletion.kept')],
            ]}
          />
          <Button
            variant="tinted"
            size="small"
            icon="download-outline"
            title={t('deletion.downloadFirst')}
            onPress={() => navigation.navigate('DownloadData')}
          />
        </StepCard>
      )}
      <StepCard
        icon="trash-outline"
        lead={!member.profile && t('deletion.warning', { email: member.email })}
      >
        {member.profile && (
          <CheckField form={form} name="erasePosts" label={t('deletion.erasePosts')} />
        )}
        <PasswordField form={form} name="password" label={t('entry.password')} />
        <SubmitButton whileSuspended form={form} variant="danger" title={t('deletion.submit')} />
      </StepCard>
    </NarrowScreen>
  );
}
