import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';

export default function ApplicationLinks({
  application: { conversationId, jobId, jobTitle },
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      {children}
      {conversationId && (
        <Button
          variant="tinted"
          size="small"
          icon="chatbubble-outline"
          title={t('applications.conversation')}
          onPress={() => navigation.navigate('Conversation', { id: conversationId })}
        />
      )}
      {jobTitle && (
        <Button
          variant="tinted"
          size="small"
          icon="briefcase-outline"
          title={t('applications.seeJob')}
          onPress={() => navigation.navigate('Job', { id: jobId })}
        />
      )}
    </Row>
  );
}
