import { deviceStorage } from '@chalkbridge/frontend/src/channels/deviceStorage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const KEY = 'localPushToken';

/** Like a real token, it stays the same for one installation. */
export async function localRegistration() {
  const pushToken = (await deviceStorage.read(KEY)) ?? `local-${randomUUID()}`;
  await deviceStorage.write(KEY, pushToken);
  return { pushToken, platform: Platform.OS };
}
