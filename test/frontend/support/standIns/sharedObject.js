import { useEffect, useState } from 'react';

/** Like Expo's native objects, it sends events, and throws when used after its component has gone. */
export function useSharedObject(describe) {
  const [{ proxy, revoke }] = useState(() => {
    const emitter = new globalThis.expo.EventEmitter();
    const object = {
      addListener: (event, listener) => emitter.addListener(event, listener),
      emit: (event, payload) => emitter.emit(event, payload),
    };
    return Proxy.revocable(Object.assign(object, describe(object)), {});
  });
  useEffect(() => revoke, [revoke]);
  return proxy;
}
