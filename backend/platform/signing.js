import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';

/** Proofs that only this installation can make. The first part names the use, so none serves another. */
export function createSigner(secret) {
  const key = createSecretKey(Buffer.from(secret));
  const sign = (...parts) => createHmac('sha256', key).update(parts.join('\n')).digest('base64url');
  return {
    sign,
    verify(proof, ...parts) {
      const [given, expected] = [Buffer.from(proof), Buffer.from(sign(...parts))];
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}
