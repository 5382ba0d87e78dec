import { onLive } from '@chalkbridge/frontend/src/api/live';
import { describeNotification } from '@chalkbridge/frontend/src/utils/notificationKinds';

/** Does a push service's part: what arrives over the live link is shown by the device. */
export const fireOnArrival = (channel) =>
  onLive(['notification:new'], (notification) => {
    const { sentence, detail } = describeNotification(notification);
    channel.fire({ title: sentence, body: detail, data: notification }).catch(console.warn);
  });
