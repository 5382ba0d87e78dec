import { statusNow } from '@chalkbridge/rules/workshops';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useMarkAttendanceMutation,
  useRegistrationsInfiniteQuery,
  useWorkshopQuery,
} from '../../api/workshops';
import SubmitButton from '../../components/forms/SubmitButton';
import PagedList from '../../components/lists/PagedList';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useMember from '../../hooks/useMember';
import { readableWidth, space } from '../../styles/tokens';
import ParticipantCard from './ParticipantCard';
import useAttendanceForm from './useAttendanceForm';
import useRedrawAt from './useRedrawAt';

function Heading({ workshop: { title, registeredCount, capacity }, attendance }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <Text tone="secondary">{t('workshops.seatsTaken', { registeredCount, capacity })}</Text>
      {attendance && (
        <>
          <Text>{t('workshops.attendees.markPrompt')}</Text>
          <Button
            variant="tinted"
            icon="checkmark-done-outline"
            title={t('workshops.attendees.everyone')}
            onPress={attendance.tickEveryone}
          />
        </>
      )}
    </Card>
  );
}

export default function ParticipantsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { toast } = useFeedback();
  const workshop = useWorkshopQuery(id).currentData;
  const registrations = useRegistrationsInfiniteQuery(id);
  const [markAttendance] = useMarkAttendanceMutation();
  useRedrawAt(workshop?.endsAt);

  const sheet = useAttendanceForm(id, async (marks) => {
    await markAttendance({ id, ...marks }).unwrap();
    toast(t('workshops.attendees.saved'));
    if (navigation.isFocused()) navigation.popTo('Workshop', { id });
  });
  const isHost = useMember().id === workshop?.hostId;
  const attendance = workshop && isHost && statusNow(workshop) === 'finished' ? sheet : undefined;

  return (
    <>
      <PagedList
        query={registrations}
        header={workshop && <Heading workshop={workshop} attendance={attendance} />}
        renderItem={(registration) => (
          <ParticipantCard registration={registration} attendance={attendance} />
        )}
        empty={<EmptyState icon="people-outline" message={t('workshops.attendees.none')} />}
      />
      {attendance && (
        <View style={styles.saving}>
          <SubmitButton
            form={attendance.form}
            disabled={!attendance.isChanged}
            title={t('workshops.attendees.save')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ saving: { ...readableWidth, padding: space.m } });
