import { useTranslation } from 'react-i18next';
import PersonLink from '../../components/profile/PersonLink';
import Card from '../../components/ui/Card';
import Checkbox from '../../components/ui/Checkbox';
import Row from '../../components/ui/Row';
import { space } from '../../styles/tokens';
import { personName } from '../../utils/names';
import { formatDate } from '../../utils/time';

export default function ParticipantCard({ registration, attendance }) {
  const { t } = useTranslation();
  const { person, attended, createdAt } = registration;
  const isTicked = attendance?.isTicked(registration);
  const detail = attended
    ? t('workshops.attendees.certified')
    : t('workshops.attendees.registeredOn', { date: formatDate(createdAt) });
  return (
    <Card style={{ paddingVertical: space.s }}>
      <Row>
        <PersonLink person={person} detail={detail} />
        {attendance && (
          <Checkbox
            checked={isTicked}
            label={t('workshops.attendees.attended', { name: personName(person) })}
            size={28}
            onPress={() => attendance.toggle(registration)}
          />
        )}
      </Row>
    </Card>
  );
}
