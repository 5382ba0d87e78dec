import { Readable } from 'node:stream';
import { uploadInput } from '@chalkbridge/rules/library';

/** Gives the resource, or the confirmed file for any other purpose. */
export async function uploadBytes({ library, files }, member, bytes, details) {
  const input = uploadInput.parse({ sizeBytes: bytes.length, ...details });
  const { id } = await library.beginUpload(member, input);
  await files.uploads.receive(id, { chunks: Readable.from([bytes]).iterator() });
  return library.confirmUpload(member, id);
}
