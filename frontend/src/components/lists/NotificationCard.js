import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeNotification } from '../../utils/notificationKinds';
import { timeAgo } from '../../utils/time';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { icon, sentence, detail } = describeNotification(notification);
  const { read, createdAt } = notification;
  return (
    <Card tinted={!read} onPress={onPress}>
      <Row top gap="m">
        <IconDisc name={read ? `${icon}-outline` : icon} tone={read ? 'secondary' : 'primary'} />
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
