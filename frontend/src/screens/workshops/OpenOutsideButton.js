import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/ui/Button';
import { useFeedback } from '../../context/FeedbackContext';

export default function OpenOutsideButton({ url, ...props }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return (
    <Button
      icon="open-outline"
      variant="plain"
      title={t('workshops.openOutside')}
      onPress={() => Linking.openURL(url).catch(() => toast(t('editor.linkNotOpened')))}
      {...props}
    />
  );
}
