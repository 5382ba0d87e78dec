export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** While it `isLocked`, as on an iPhone, only what was saved for use after first unlock is in reach. */
export const keychain = Object.assign(new Map(), { isLocked: false });
const reachOf = {};

function reach(key) {
  if (keychain.isLocked && reachOf[key] !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
    throw new Error('User interaction is not allowed');
  return key;
}

export const getItemAsync = async (key) => (keychain.has(key) ? keychain.get(reach(key)) : null);
export const deleteItemAsync = async (key) => void keychain.delete(key);

export async function setItemAsync(key, value, options) {
  reachOf[key] = options?.keychainAccessible;
  keychain.set(reach(key), value);
}
