import { gzipSync } from 'node:zlib';

const WORTH_COMPRESSING = 1024;

/** An answer is small, so compressing it on the spot costs less than a stream to another thread. */
export function sendJson(request, response, json) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (json.length < WORTH_COMPRESSING) return response.end(json);
  response.vary('Accept-Encoding');
  if (!request.acceptsEncodings('gzip')) return response.end(Buffer.from(json));
  response.setHeader('Content-Encoding', 'gzip').end(gzipSync(json, { level: 3 }));
}
