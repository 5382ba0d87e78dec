import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationsReadMutation } from '../api/notifications';
import { describeNotification } from '../utils/notificationKinds';
import useWriteBlock from './useWriteBlock';

export default function useOpenNotification() {
  const navigation = useNavigation();
  const block = useWriteBlock();
  const [markRead] = useMarkNotificationsReadMutation();

  return function open(notification) {
    if (!notification.read && !block) markRead({ ids: [notification.id] });
    const { opens } = describeNotification(notification);
    if (opens) navigation.navigate(...opens);
  };
}
