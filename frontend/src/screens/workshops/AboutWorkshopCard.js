import { useTranslation } from 'react-i18next';
import HiddenLabel from '../../components/moderation/HiddenLabel';
import Byline from '../../components/profile/Byline';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Heading from '../../components/ui/Heading';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import StandingBadge from '../../components/workshops/StandingBadge';
import { dotted } from '../../utils/names';
import { formatDate } from '../../utils/time';
import { hoursOf, languagesOf, queueOf, weekdayOf, zoneAt } from '../../utils/workshopFacts';
import WorkshopMenu from './WorkshopMenu';

function Highlight({ icon, text, detail }) {
  return (
    <Row>
      <IconDisc name={icon} size={36} />
      <Column grow style={{ gap: 0 }}>
        <Text variant="label">{text}</Text>
        <Text variant="meta" tone="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

export default function AboutWorkshopCard({ workshop }) {
  const { t } = useTranslation();
  const { startsAt, durationMin, registeredCount, capacity } = workshop;
  return (
    <Card>
      {workshop.hidden && <HiddenLabel explained />}
      <StandingBadge workshop={workshop} />
      <Heading variant="header" selectable>
        {workshop.title}
      </Heading>
      <Column gap="m">
        <Byline person={workshop.host} detail={t('workshops.hostRole')}>
          <WorkshopMenu workshop={workshop} />
        </Byline>
        <Highlight
          icon="calendar-outline"
          text={`${weekdayOf(workshop)}, ${formatDate(startsAt)}, ${hoursOf(workshop)}`}
          detail={dotted(
            t('workshops.yourZone', { zone: zoneAt(startsAt) }),
            t('workshops.minutes', { count: durationMin }),
          )}
        />
        <Highlight
          icon="people-outline"
          text={t('workshops.seatsTaken', { registeredCount, capacity })}
          detail={dotted(languagesOf(workshop), queueOf(workshop))}
        />
      </Column>
    </Card>
  );
}
