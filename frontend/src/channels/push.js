import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export async function askToNotify() {
  // Android shows its permission prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Chalkbridge',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/**
 * A PushChannel has two calls:
 * - `register()` asks for permission and gives `{ pushToken, platform }`, or null when the member
 *   declines or the device has no push service.
 * - `onReceive(handler)` calls `handler({ data, opened })` when a notification arrives and, with
 *   `opened`, when the member taps one. It gives a function that stops listening.
 */
export const pushChannel = {
  async register() {
    if (!(await askToNotify())) return null;
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && { pushToken: token.data, platform: token.type };
  },

  onReceive(handler) {
    const report = ({ request }, opened) => handler({ data: request.content.data, opened });
    function reportTap({ notification }) {
      Notifications.clearLastNotificationResponse();
      report(notification, true);
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => report(notification, false)),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    const tapThatStartedTheApp = Notifications.getLastNotificationResponse();
    if (tapThatStartedTheApp) reportTap(tapThatStartedTheApp);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
