import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { formatOfName, formatProblem, FORMATS, withoutExtension } from '@chalkbridge/rules/files';
import { Refusal } from '../../platform/refusal.js';
import { formatOfHead, formatOfZip, isZip } from './formats.js';
import { storeKey } from './links.js';
import { cleanPicture } from './pictures.js';
import { withoutLocation } from './videoLocation.js';

const HEAD_BYTES = 4100;
const MP4_FAMILY = ['mp4', 'mov', 'm4a'];

export function refuseFor(problem) {
  if (problem) throw new Refusal(problem);
}

async function readHead(chunks) {
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const { value, done } = await chunks.next();
    if (done) break;
    head = Buffer.concat([head, value]);
  }
  return head;
}

async function* counted(head, chunks, { purpose, sizeBytes }, format) {
  let arrived = head.length;
  yield head;
  for await (const chunk of chunks) {
    arrived += chunk.length;
    refuseFor(formatProblem(purpose, format, arrived));
    if (arrived > sizeBytes) break;
    yield chunk;
  }
  if (arrived !== sizeBytes) throw new Refusal('file_size_differs');
}

/** A download opens by its extension, so that has to tell the truth too. */
function nameFor(fileName, format) {
  const named = formatOfName(fileName);
  if (named === format) return fileName;
  return `${Object.hasOwn(FORMATS, named) ? withoutExtension(fileName) : fileName}.${format}`;
}

/**
 * Streams a body of `{ chunks, length? }` into the store, judging it by its bytes as they arrive.
 * Gives the facts of what was stored.
 */
export async function storeUpload(fileStore, upload, { chunks, length }) {
  const { purpose, sizeBytes } = upload;
  const key = storeKey(upload.fileKey);
  const readBack = async () => buffer(await fileStore.read(key));

  const head = await readHead(chunks);
  // The start of a zip does not say what it holds, so it passes as a DOCX until all of it is here.
  let format = isZip(head) ? 'docx' : await formatOfHead(head, upload);
  refuseFor(formatProblem(purpose, format, length || sizeBytes));
  const content = counted(head, chunks, upload, format);
  await fileStore.write(
    key,
    Readable.from(MP4_FAMILY.includes(format) ? withoutLocation(content) : content),
  );
  if (isZip(head)) {
    format = formatOfZip(await readBack());
    refuseFor(formatProblem(purpose, format, sizeBytes));
  }

  const { kind, mimeType } = FORMATS[format];
  const facts = { mimeType, fileName: nameFor(upload.fileName, format) };
  if (kind !== 'picture') return facts;
  const { data, info } = await cleanPicture(await readBack(), purpose);
  await fileStore.write(key, data);
  return { ...facts, sizeBytes: data.length, width: info.width, height: info.height };
}
