import { useTranslation } from 'react-i18next';
import { useSaveJobAlertMutation } from '../../api/jobs';
import WriteButton from '../../components/forms/WriteButton';
import Notice from '../../components/ui/Notice';

export default function SaveAlertButton({ filters }) {
  const { t } = useTranslation();
  const [saveAlert, { isSuccess }] = useSaveJobAlertMutation();
  if (isSuccess) return <Notice tone="success" message={t('jobs.alerts.saved')} />;
  return (
    <WriteButton
      variant="tinted"
      size="small"
      icon="notifications-outline"
      title={t('jobs.alerts.save')}
      onPress={() => saveAlert(filters).unwrap()}
    />
  );
}
