import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { eraseKeptFiles } from './keptFiles';
import { nameOnPhone } from './nameOnPhone';

const DOWNLOADS = 'downloads';
const PICKERS_COPIES = ['DocumentPicker', 'ImagePicker'];
const RECORDINGS = ['Audio', 'ExpoAudio'];

// A picker reports a picture's size from before it was converted.
export const sizeOf = ({ uri }) => new File(uri).size;

/** Resolves to the server's `{ status, body }`, for a refusal too. */
export const sendFile = (file, url, { onProgress, signal }) =>
  new File(file.uri).upload(url, {
    httpMethod: 'PUT',
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent / file.sizeBytes),
  });

function downloadedFile(folderName, fileName) {
  const folder = new Directory(Paths.cache, DOWNLOADS, folderName);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, nameOnPhone(fileName));
}

/** Downloads a file and opens the phone's sheet for keeping, printing or sending it. */
export async function saveFile(
  { url, fileKey, fileName, mimeType, sizeBytes },
  { onProgress, signal },
) {
  const file = await File.downloadFileAsync(url, downloadedFile(fileKey, fileName), {
    idempotent: true,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Opens the same sheet for bytes that the app already holds. */
export async function saveBytes(bytes, { fileName, mimeType }) {
  const file = downloadedFile('answers', fileName);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** So that the next person to use this phone finds none of the member's files. */
export function eraseLocalFiles(userId, { keepDownloads }) {
  if (!keepDownloads) eraseKeptFiles(userId);
  Image.clearDiskCache();
  for (const name of [DOWNLOADS, ...PICKERS_COPIES, ...RECORDINGS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
