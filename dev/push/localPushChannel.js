import { askToNotify, pushChannel } from '@chalkbridge/frontend/src/channels/push';
import * as Notifications from 'expo-notifications';
import { localRegistration } from './localToken';

// A local notification fires while the app is open, when a phone would otherwise not show it.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** A PushChannel with no push service behind it: `fire` shows the notification on this device. */
export const localPushChannel = {
  register: async () => ((await askToNotify()) ? localRegistration() : null),
  onReceive: pushChannel.onReceive,
  fire: ({ title, body, data }) =>
    Notifications.scheduleNotificationAsync({ content: { title, body, data }, trigger: null }),
};
