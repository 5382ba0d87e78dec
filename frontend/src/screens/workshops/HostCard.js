import { statusNow } from '@chalkbridge/rules/workshops';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import JoinButtons from './JoinButtons';

export default function HostCard({ workshop }) {
  const { registeredCount, attendedCount } = workshop;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showParticipants = () => navigation.navigate('Participants', { id: workshop.id });

  if (statusNow(workshop) === 'scheduled') {
    return (
      <Card>
        <JoinButtons workshop={workshop}>
          <Button
            variant="plain"
            icon="people-outline"
            title={t('workshops.attendees.see')}
            onPress={showParticipants}
          />
        </JoinButtons>
      </Card>
    );
  }
  if (registeredCount === 0) return null;
  if (attendedCount > 0) {
    return (
      <Notice
        tone="success"
        message={t('workshops.attendees.marked', { attendedCount, registeredCount })}
        action={{ title: t('workshops.attendees.change'), onPress: showParticipants }}
      />
    );
  }
  return (
    <Card>
      <Text>{t('workshops.attendees.markPrompt')}</Text>
      <Button
        icon="checkbox-outline"
        title={t('workshops.attendees.mark')}
        onPress={showParticipants}
      />
    </Card>
  );
}
