/** Where the device stores something that belongs to one account. */
export const accountKey = (userId, name = '') => `account:${userId}:${name}`;
