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

/** The browser takes the download over, and shows its progress. */
export async function saveFile({ url, fileName }) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export async function saveBytes(bytes, { fileName, mimeType }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  await saveFile({ url, fileName });
  // Safari reads the address only after its user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
}

/** A browser's downloads belong to its user, and the app keeps no copies. */
export function eraseLocalFiles() {}
