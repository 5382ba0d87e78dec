import { useTranslation } from 'react-i18next';
import {
  useMarkNotificationsReadMutation,
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
} from '../../api/notifications';
import WriteButton from '../../components/forms/WriteButton';
import NotificationCard from '../../components/lists/NotificationCard';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/ui/EmptyState';
import useWriteBlock from '../../hooks/useWriteBlock';
import { describeNotification } from '../../utils/notificationKinds';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const block = useWriteBlock();
  const notifications = useNotificationsInfiniteQuery();
  const hasUnread = useUnreadNotificationsQuery().data?.unreadCount > 0;
  const [markRead] = useMarkNotificationsReadMutation();

  function open(notification) {
    if (!notification.read && !block) markRead({ ids: [notification.id] });
    const { opens } = describeNotification(notification);
    if (opens) navigation.navigate(...opens);
  }

  return (
    <PagedList
      query={notifications}
      header={
        hasUnread && (
          <WriteButton
            variant="plain"
            size="small"
            icon="checkmark-done-outline"
            title={t('notifications.markAllRead')}
            onPress={() => markRead({}).unwrap()}
            style={{ alignSelf: 'flex-end' }}
          />
        )
      }
      renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          message={t('notifications.empty')}
          action={{
            title: t('notifications.visitForum'),
            variant: 'outline',
            onPress: () => navigation.popTo('Tabs', { screen: 'Forum' }),
          }}
        />
      }
    />
  );
}
