import { deviceStorage } from '../../channels/deviceStorage';
import { selectUser } from '../session';
import { watch } from '../watch';
import { openMessenger } from './messenger';

/** Makes `services.messenger` the signed-in account's. */
export function keepMessenger(store, services) {
  const stop = watch(
    store,
    (state) => selectUser(state)?.id,
    (userId) => {
      services.messenger?.close();
      if (userId)
        services.messenger = openMessenger({ ...services, userId, store, storage: deviceStorage });
    },
  );
  return () => {
    stop();
    services.messenger?.close();
  };
}
