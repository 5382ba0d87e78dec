import { hasStarted } from '@chalkbridge/rules/workshops';
import { useTranslation } from 'react-i18next';
import {
  useGiveUpSeatMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useTakeSeatMutation,
} from '../../api/workshops';
import WriteButton from '../../components/forms/WriteButton';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import JoinButtons from './JoinButtons';

function HeldSeat({ workshop }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const [giveUpSeat] = useGiveUpSeatMutation();

  async function giveUp() {
    const confirmed = await confirm({
      title: t('workshops.unregisterQuestion'),
      message: t('workshops.unregisterWarning'),
      confirmLabel: t('workshops.unregisterConfirm'),
      cancelLabel: t('workshops.keep'),
      destructive: true,
    });
    if (confirmed) await giveUpSeat({ id: workshop.id }).unwrap();
  }

  return (
    <Card title={t('workshops.youAreIn')}>
      <JoinButtons workshop={workshop}>
        {!hasStarted(workshop) && (
          <WriteButton variant="plain" title={t('workshops.unregister')} onPress={giveUp} />
        )}
      </JoinButtons>
    </Card>
  );
}

function FreeSeat({ id }) {
  const { t } = useTranslation();
  const [takeSeat] = useTakeSeatMutation();
  return (
    <Card>
      <WriteButton title={t('workshops.register')} onPress={() => takeSeat({ id }).unwrap()} />
      <Text variant="meta" tone="secondary" centred>
        {t('workshops.linkAfterRegistering')}
      </Text>
    </Card>
  );
}

function NoSeat({ id }) {
  const { t } = useTranslation();
  const [joinWaitlist] = useJoinWaitlistMutation();
  return (
    <Card>
      <Text role="status">{t('workshops.fullMeaning')}</Text>
      <WriteButton
        icon="hourglass-outline"
        title={t('workshops.wait')}
        onPress={() => joinWaitlist({ id }).unwrap()}
      />
    </Card>
  );
}

function PlaceInLine({ id, position }) {
  const { t } = useTranslation();
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  return (
    <Card>
      <Text role="status">{t('workshops.position', { position })}</Text>
      <WriteButton
        variant="tinted"
        title={t('workshops.stopWaiting')}
        onPress={() => leaveWaitlist({ id }).unwrap()}
      />
    </Card>
  );
}

export default function SeatCard({ workshop }) {
  const { t } = useTranslation();
  const { id, registered, takesNewcomers, seatsLeft, waitlistPosition } = workshop;
  if (registered) return <HeldSeat workshop={workshop} />;
  if (hasStarted(workshop)) return <Notice message={t('errors.workshop_started')} />;
  if (takesNewcomers && seatsLeft > 0) return <FreeSeat id={id} />;
  if (waitlistPosition) return <PlaceInLine id={id} position={waitlistPosition} />;
  return takesNewcomers ? <NoSeat id={id} /> : <Notice message={t('errors.registration_paused')} />;
}
