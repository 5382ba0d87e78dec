import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  useMarkNotificationsReadMutation,
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
} from '../../api/notifications';
import WriteButton from '../../components/forms/WriteButton';
import NotificationCard from '../../components/lists/NotificationCard';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/ui/EmptyState';
import useOpenNotification from '../../hooks/useOpenNotification';
import { registerForPush } from '../../store/push';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const open = useOpenNotification();
  const notifications = useNotificationsInfiniteQuery();
  const hasUnread = useUnreadNotificationsQuery().data?.unreadCount > 0;
  const [markRead] = useMarkNotificationsReadMutation();

  // Whoever comes here wants to be told things, which makes it the moment to ask for permission.
  useEffect(() => {
    if (!store.getState().preferences.allowsPush) store.dispatch(registerForPush());
  }, [store]);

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
