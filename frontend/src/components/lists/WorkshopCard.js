import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../utils/names';
import { formatDate } from '../../utils/time';
import { hoursOf, languagesOf, weekdayOf, zoneAt } from '../../utils/workshopFacts';
import HiddenLabel from '../moderation/HiddenLabel';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import DateTile from '../ui/DateTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import StandingBadge from '../workshops/StandingBadge';
import CardFooter from './CardFooter';

export default function WorkshopCard({ workshop }) {
  const navigation = useNavigation();
  const { id, title, startsAt, host, hidden } = workshop;
  return (
    <Card onPress={() => navigation.navigate('Workshop', { id })}>
      {hidden && <HiddenLabel />}
      <Row top gap="m">
        <DateTile date={startsAt} />
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="meta" tone="secondary">
            {dotted(weekdayOf(workshop), `${hoursOf(workshop)} ${zoneAt(startsAt)}`)}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <StandingBadge workshop={workshop} />
        <Badge label={languagesOf(workshop)} />
      </Row>
      <CardFooter person={host} note={formatDate(startsAt)} />
    </Card>
  );
}
