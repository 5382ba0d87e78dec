import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/names';
import HiddenLabel from '../moderation/HiddenLabel';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CardFooter from './CardFooter';

export const describeCollection = ({ resourceCount, shared }, t) =>
  dotted(
    t('collections.size', { count: resourceCount }),
    t(shared ? 'collections.shared' : 'collections.private'),
  );

export default function CollectionCard({ collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Collection', { id: collection.id })}>
      {collection.hidden && <HiddenLabel />}
      <Row top gap="m">
        <IconDisc
          square
          size={52}
          name={collection.shared ? 'albums-outline' : 'lock-closed-outline'}
        />
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={3}>
            {collection.title}
          </Text>
          <Text tone="secondary">{describeCollection(collection, t)}</Text>
          {collection.firstTitles.map((title, index) => (
            <Text key={index} variant="meta" tone="secondary" numberOfLines={1}>
              {index + 1}. {title}
            </Text>
          ))}
        </Column>
      </Row>
      <CardFooter person={collection.owner} time={collection.createdAt} />
    </Card>
  );
}
