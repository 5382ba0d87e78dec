import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  useMarkNotificationsReadMutation,
  useNotificationList,
  useUnreadNotificationsQuery,
} from '../../api/notifications';
import WriteButton from '../../components/forms/WriteButton';
import NotificationCard from '../../components/lists/NotificationCard';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/ui/EmptyState';
import Segments from '../../components/ui/Segments';
import useOpenNotification from '../../hooks/useOpenNotification';
import useView from '../../hooks/useView';
import { registerForPush } from '../../store/push';
import { optionsOf } from '../../utils/names';

const VIEWS = ['all', 'unread'];

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const open = useOpenNotification();
  const [show, setShow] = useView('show', VIEWS);
  const notifications = useNotificationList({ unread: show === 'unread' });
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
        <>
          <Segments
            label={t('notifications.title')}
            options={optionsOf(VIEWS, 'notifications')}
            value={show}
            onChange={setShow}
          />
          {hasUnread && (
            <WriteButton
              variant="plain"
              size="small"
              icon="checkmark-done-outline"
              title={t('notifications.markAllRead')}
              onPress={() => markRead({}).unwrap()}
              style={{ alignSelf: 'flex-end' }}
            />
          )}
        </>
      }
      renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
      empty={
        show === 'unread' ? (
          <EmptyState
            icon="checkmark-done-outline"
            message={t('notifications.noneUnread')}
            action={{
              title: t('notifications.showAll'),
              variant: 'outline',
              onPress: () => setShow('all'),
            }}
          />
        ) : (
          <EmptyState
            icon="notifications-outline"
            message={t('notifications.empty')}
            action={{
              title: t('notifications.visitForum'),
              variant: 'outline',
              onPress: () => navigation.popTo('Tabs', { screen: 'Forum' }),
            }}
          />
        )
      }
    />
  );
}
