import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { describeFile } from '../../utils/fileFacts';
import { dotted } from '../../utils/names';
import { audienceOf, placeInBook, TYPE_LOOKS } from '../../utils/resourceFacts';
import HiddenLabel from '../moderation/HiddenLabel';
import Thumbnail from '../previews/Thumbnail';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconDisc from '../ui/IconDisc';
import Passage from '../ui/Passage';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CardFooter from './CardFooter';
import ResourceStats from './ResourceStats';

/** A `menu` lies over the card's corner, as a control cannot be inside another. */
export default function ResourceCard({ resource, position, menu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = TYPE_LOOKS[resource.type];
  const book = placeInBook(resource);
  return (
    <Column>
      <Card onPress={() => navigation.navigate('Resource', { id: resource.id }, { pop: true })}>
        {resource.hidden && <HiddenLabel />}
        <Row top gap="m">
          <Thumbnail
            url={resource.thumbnailUrl}
            fallback={<IconDisc square size={52} name={icon} tone={tone} />}
          />
          <Column grow gap="xs">
            <Text variant="title" numberOfLines={3} style={menu && styles.clearOfMenu}>
              {position ? `${position}. ${resource.title}` : resource.title}
            </Text>
            <Text tone="secondary" numberOfLines={2}>
              {audienceOf(resource)}
            </Text>
            {book !== '' && (
              <Text variant="metaStrong" tone="secondary" numberOfLines={2}>
                {book}
              </Text>
            )}
            <Row spread wrap gap="xs">
              <Text variant="meta" tone="secondary">
                {dotted(t(`library.types.${resource.type}`), describeFile(resource))}
              </Text>
              <ResourceStats resource={resource} />
            </Row>
          </Column>
        </Row>
        {resource.passage && (
          <Passage passage={resource.passage} tone="secondary" numberOfLines={4} />
        )}
        <CardFooter person={resource.owner} time={resource.createdAt} />
      </Card>
      {menu && <Column style={styles.menu}>{menu}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: space.xs, end: space.xs },
  clearOfMenu: { marginEnd: 2 * space.l },
});
