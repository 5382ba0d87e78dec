import { statusNow } from '@chalkbridge/rules/workshops';
import { useTranslation } from 'react-i18next';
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
import FootBar from '../../components/ui/FootBar';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import { dotted } from '../../utils/names';
import { queueOf } from '../../utils/workshopFacts';
import ParticipantCard from './ParticipantCard';
import useAttendanceForm from './useAttendanceForm';
import useRedrawAt from './useRedrawAt';

function Heading({ workshop, attendance }) {
  const { title, registeredCount, capacity } = workshop;
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <Text tone="secondary">
        {dotted(t('workshops.seatsTaken', { registeredCount, capacity }), queueOf(workshop))}
      </Text>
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

export default function ParticipantsScreen({ route }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { id } = route.params;
  const { toast } = useFeedback();
  const workshop = useWorkshopQuery(id).currentData;
  const registrations = useRegistrationsInfiniteQuery(id);
  const [markAttendance] = useMarkAttendanceMutation();
  useRedrawAt(workshop?.endsAt);

  const sheet = useAttendanceForm(id, async (marks) => {
    await markAttendance({ id, ...marks }).unwrap();
    toast(t('workshops.attendees.saved'));
    exit.popTo('Workshop', { id });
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
        <FootBar>
          <SubmitButton
            form={attendance.form}
            disabled={!attendance.isChanged}
            title={t('workshops.attendees.save')}
          />
        </FootBar>
      )}
    </>
  );
}
