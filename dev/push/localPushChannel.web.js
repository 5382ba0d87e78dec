import { localRegistration } from './localToken';

const handlers = new Set();
const report = (event) => handlers.forEach((handler) => handler(event));

/** A PushChannel with no push service behind it: `fire` shows the browser's own notification. */
export const localPushChannel = {
  register: async () =>
    (await window.Notification?.requestPermission()) === 'granted' ? localRegistration() : null,

  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  async fire({ title, body, data }) {
    if (window.Notification?.permission !== 'granted') return;
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      report({ data, opened: true });
    });
    report({ data, opened: false });
  },
};
