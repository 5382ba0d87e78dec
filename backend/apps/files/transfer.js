import { pipeline } from 'node:stream/promises';
import { MAX_VIDEO_BYTES } from '@chalkbridge/rules/files';
import { create as attachmentNamed } from 'content-disposition';
import { Refusal } from '../../platform/refusal.js';

const UNSATISFIABLE = -1;

/** Hands a request's body to `consume`, and keeps the connection fit to carry a refusal. */
export async function receiveBody(request, consume) {
  const chunks = request.iterator({ destroyOnReturn: false });
  try {
    await consume({ chunks, length: Number(request.headers['content-length']) });
  } finally {
    // Browsers and phones read the answer only once they have sent everything.
    await chunks.return();
    let discarded = 0;
    request.on(
      'data',
      ({ length }) => (discarded += length) > MAX_VIDEO_BYTES && request.destroy(),
    );
    request.resume();
  }
}

function chooseRange(request, response, sizeBytes) {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE) {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new Refusal('range_not_satisfiable');
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendFile(request, response, { fileName, mimeType, sizeBytes, open }) {
  const range = chooseRange(request, response, sizeBytes);
  const content = request.method === 'HEAD' ? [] : await open(range);
  response.writeHead(range ? 206 : 200, {
    'Content-Type': mimeType,
    'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
    'Accept-Ranges': 'bytes',
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}` }),
    // Only pictures are shown often enough to be worth leaving in a shared computer's cache.
    'Cache-Control': `private, no-transform, ${mimeType.startsWith('image/') ? 'max-age=1800' : 'no-store'}`,
    // Members' files come from the app's own origin, so a browser must never run one.
    'Content-Disposition': attachmentNamed(fileName),
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'X-Content-Type-Options': 'nosniff',
  });
  await pipeline(content, response);
}
