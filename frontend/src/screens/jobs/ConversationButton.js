import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';

export default function ConversationButton({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!id) return null;
  return (
    <Button
      variant="tinted"
      size="small"
      icon="chatbubble-outline"
      title={t('applications.conversation')}
      onPress={() => navigation.navigate('Conversation', { id })}
    />
  );
}
