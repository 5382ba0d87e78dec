import { statusNow } from '@chalkbridge/rules/workshops';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import JoinButtons from './JoinButtons';

export default function HostCard({ workshop }) {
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
  if (workshop.registeredCount === 0) return null;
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
