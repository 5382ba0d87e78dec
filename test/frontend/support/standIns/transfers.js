import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** expo-file-system's own mock keeps files in memory but sends nothing. These use real HTTP. */

let isStalling = false;

/** The next transfer stops half way until it is cancelled. */
export const stallNextTransfer = () => (isStalling = true);

async function halfWay(signal) {
  if (isStalling) {
    isStalling = false;
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
  }
  if (signal.aborted) throw Object.assign(new Error('Aborted'), { name: 'AbortError' });
}

/** Where a picker or the recorder leaves its file. */
export function cachedFile(folder, extension, bytes) {
  const file = new File(Paths.cache, folder, randomUUID() + extension);
  file.create({ intermediates: true });
  file.writeSync(bytes);
  return file;
}

// A refusal resolves like a success, and the request has no Content-Type.
async function upload(url, { httpMethod, onProgress, signal }) {
  const bytes = this.bytesSync();
  const half = Math.ceil(bytes.length / 2);
  const headers = { 'Content-Length': bytes.length };
  const request = http.request(url, { method: httpMethod, headers, agent: false });
  const answered = once(request, 'response');
  request.write(bytes.subarray(0, half));
  onProgress({ bytesSent: half, totalBytes: bytes.length });
  await halfWay(signal).then(
    () => request.end(bytes.subarray(half)),
    (cancelled) => request.destroy(cancelled),
  );
  const [response] = await answered;
  return { status: response.statusCode, body: await text(response) };
}

async function download(url, file, { idempotent, onProgress, signal }) {
  if (Platform.OS === 'android' && /[[\]|^]/.test(file.uri))
    throw new Error('Illegal character in path');
  const [response] = await once(http.get(url, { agent: false }), 'response');
  const bytes = await buffer(response);
  if (response.statusCode >= 300) throw new Error(`response has status: ${response.statusCode}`);
  const half = Math.ceil(bytes.length / 2);
  file.create({ overwrite: idempotent });
  file.writeSync(bytes.subarray(0, half));
  onProgress({ bytesWritten: half, totalBytes: bytes.length });
  await halfWay(signal);
  file.writeSync(bytes);
  return file;
}

jest.spyOn(File.prototype, 'upload').mockImplementation(upload);
jest.spyOn(File, 'downloadFileAsync').mockImplementation(download);
