import { found } from '../../platform/refusal.js';

export const ORIGINAL = 'original';
export const storeKey = (fileKey, part = ORIGINAL) => `${fileKey}/${part}`;

const HALF_HOUR_SECONDS = 1800;

// The same for half an hour, so that caches work, and always between 30 and 60 minutes away.
const nextExpiry = () =>
  (Math.floor(Date.now() / 1000 / HALF_HOUR_SECONDS) + 2) * HALF_HOUR_SECONDS;

export function createLinks({ settings, signer }) {
  const base = `${settings.publicUrl}/files`;

  return {
    /**
     * `evenHidden` is for a viewer who may see the file although it is hidden. With a `grant`, such
     * as `application-12`, the link lasts only while that kind's `fileGrants` check passes for the id.
     */
    linkTo(fileKey, { part = ORIGINAL, evenHidden, grant = '' } = {}) {
      const expires = nextExpiry();
      const proof = signer.sign('download', fileKey, part, expires, Boolean(evenHidden), grant);
      const pass = (evenHidden ? '&evenHidden=true' : '') + (grant && `&grant=${grant}`);
      return `${base}/${fileKey}/${part}?expires=${expires}${pass}&proof=${proof}`;
    },

    checkDownload({ id, part, expires, evenHidden, grant, proof }) {
      found(signer.verify(proof, 'download', id, part, expires, evenHidden, grant));
      found(Date.now() < expires * 1000);
    },

    /** It needs no expiry: it works once, and only until its upload is swept. */
    uploadLink: (fileKey) => `${base}/${fileKey}?proof=${signer.sign('upload', fileKey)}`,

    checkUpload: ({ id, proof }) => found(signer.verify(proof, 'upload', id)),
  };
}
