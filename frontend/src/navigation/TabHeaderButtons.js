import { useTranslation } from 'react-i18next';
import { useUnreadNotificationsQuery } from '../api/notifications';
import AvatarButton from '../components/ui/AvatarButton';
import IconButton from '../components/ui/IconButton';
import useMember from '../hooks/useMember';
import { space } from '../styles/tokens';

const countOnly = ({ data }) => ({ count: data?.unreadCount });

export default function TabHeaderButtons({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useMember();
  const { count } = useUnreadNotificationsQuery(undefined, { selectFromResult: countOnly });
  return (
    <>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="notifications-outline"
        count={count}
        label={count ? t('notifications.bell', { unread: count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <AvatarButton
        person={profile}
        label={t('shell.myProfile')}
        onPress={() => navigation.navigate('MyProfile')}
        style={{ marginEnd: space.xs }}
      />
    </>
  );
}
