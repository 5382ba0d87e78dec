import { eraseKeptFiles } from './keptFiles';

export { saveBytes, saveFile } from './downloadFolder';

export const sizeOf = ({ file }) => file.size;

/** `fetch` cannot report an upload's progress. */
export const sendFile = ({ blob }, url, { onProgress, signal }) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / blob.size);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = reject;
    request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.open('PUT', url);
    request.send(blob);
  });

/** What went to the browser's download folder belongs to its user, and stays. */
export function eraseLocalFiles(userId, { keepDownloads }) {
  if (!keepDownloads) eraseKeptFiles(userId);
}
