import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EventFacts from '../news/EventFacts';
import NewsHeading from '../news/NewsHeading';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Logo from '../ui/Logo';
import Passage from '../ui/Passage';
import Text from '../ui/Text';
import CardFooter from './CardFooter';

const EDITORS = { displayName: 'Chalkbridge' };
const STATUS_TONES = { submitted: 'warning', published: 'success', declined: 'danger' };

export default function NewsCard({ item, withStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, status, passage } = item;
  return (
    <Card onPress={() => navigation.navigate('NewsItem', { id })}>
      {withStatus && <Badge tone={STATUS_TONES[status]} label={t(`news.statuses.${status}`)} />}
      <NewsHeading item={item} variant="title" numberOfLines={3} />
      {kind === 'event' && <EventFacts event={item} />}
      {passage && <Passage passage={passage} numberOfLines={3} />}
      {kind === 'news' && !passage && <Text numberOfLines={2}>{item.excerpt}</Text>}
      {item.following && <Badge tone="success" icon="checkmark" label={t('news.following')} />}
      <CardFooter
        person={item.organiser ?? EDITORS}
        picture={item.organiser ? undefined : <Logo size={24} />}
        time={item.publishedAt ?? item.createdAt}
      />
    </Card>
  );
}
