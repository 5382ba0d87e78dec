import { useTranslation } from 'react-i18next';
import { useUnreadNotificationsQuery } from '../api/notifications';
import Avatar from '../components/ui/Avatar';
import IconButton, { iconButtonStyles } from '../components/ui/IconButton';
import Touchable from '../components/ui/Touchable';
import useMember from '../hooks/useMember';
import { space } from '../styles/tokens';

export default function TabHeaderButtons({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useMember();
  const count = useUnreadNotificationsQuery().data?.unreadCount;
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
      <Touchable
        label={t('shell.myProfile')}
        onPress={() => navigation.navigate('MyProfile')}
        style={[iconButtonStyles.button, { marginEnd: space.xs }]}
      >
        <Avatar person={profile} size={32} />
      </Touchable>
    </>
  );
}
