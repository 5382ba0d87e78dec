import { jest } from '@jest/globals';

const tray = new globalThis.expo.EventEmitter();
let lastTap = null;

export function tapNotification(data) {
  lastTap = { notification: { request: { content: { data } } } };
  tray.emit('tap', lastTap);
}

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationChannelAsync = jest.fn();
export const requestPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const getDevicePushTokenAsync = jest.fn();
export const addNotificationReceivedListener = (listener) => tray.addListener('arrival', listener);
export const addNotificationResponseReceivedListener = (listener) =>
  tray.addListener('tap', listener);
export const getLastNotificationResponse = () => lastTap;
export const clearLastNotificationResponse = () => (lastTap = null);
