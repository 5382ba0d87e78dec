import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, shadow, space } from '../../styles/tokens';
import { describeNotification } from '../../utils/notificationKinds';
import { timeAgo } from '../../utils/time';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Who did it, with the kind of news on the corner; or the kind alone, when nobody did. */
function Sign({ icon, actor, read }) {
  const styles = useStyles();
  const kind = read
    ? { name: `${icon}-outline`, tone: 'secondary' }
    : { name: icon, tone: 'primary' };
  if (!actor) return <IconDisc {...kind} />;
  return (
    <View>
      <Avatar person={actor} size={44} />
      <View style={styles.corner}>
        <Icon size={13} {...kind} />
      </View>
    </View>
  );
}

export default function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { icon, sentence, detail } = describeNotification(notification);
  const { actor, read, createdAt } = notification;
  return (
    <Card tinted={!read} onPress={onPress}>
      <Row top gap="m">
        <Sign icon={icon} actor={actor} read={read} />
        <Column grow gap="xs">
          <Text variant={read ? 'body' : 'label'}>{sentence}</Text>
          {Boolean(detail) && (
            <Text tone="secondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
          <Text variant="meta" tone="secondary">
            {timeAgo(createdAt)}
          </Text>
        </Column>
        {!read && (
          <View role="img" aria-label={t('notifications.unread')} style={{ alignSelf: 'center' }}>
            <Icon name="ellipse" size={10} tone="primary" />
          </View>
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    end: -space.xs,
    bottom: -space.s,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadow.card,
  },
}));
