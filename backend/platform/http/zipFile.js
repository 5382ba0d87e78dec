import { addAbortSignal } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';
import { ZipFile } from 'yazl';

/**
 * Streams a zip of `entries`, each `{ path, compress, open() }`. One is open at a time, and is read
 * only as fast as the client takes it. A failure cuts the download, so none looks whole that is not.
 */
export async function sendZip(response, { fileName, entries }, log) {
  const zip = new ZipFile();
  const download = new AbortController();
  function fail(err) {
    if (!download.signal.aborted) log.error({ err }, 'a zip could not be finished');
    zip.outputStream.destroy(err);
  }
  zip.on('error', fail);

  for (const { path, compress, open } of entries) {
    const start = async () => addAbortSignal(download.signal, (await open()).on('error', fail));
    zip.addReadStreamLazy(path, { compress }, callbackify(start));
  }
  zip.end();

  try {
    await pipeline(zip.outputStream, response.attachment(fileName));
  } finally {
    download.abort();
  }
}
