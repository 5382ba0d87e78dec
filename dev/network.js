import { networkInterfaces } from 'node:os';

/** Where a phone on the same network reaches a server that listens on `host`, if it can. */
export function addressForPhones(host) {
  if (/^(localhost$|127\.|::1$)/.test(host)) return undefined;
  if (host !== '0.0.0.0' && host !== '::') return host;
  return Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
