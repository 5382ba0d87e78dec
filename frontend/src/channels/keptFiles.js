import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Files kept for use with no signal. Each has a folder among the app's documents, which the system never clears. */

export const CAN_KEEP_FILES = true;

const KEPT = 'kept';
const ABOUT = 'about.json';

const shelf = () => new Directory(Paths.document, KEPT);
const staging = () => new Directory(Paths.cache, KEPT);
const fileOf = ({ fileKey, fileName }) => new File(shelf(), fileKey, fileName);

const listeners = new Set();
let listed;

function changed() {
  listed = undefined;
  listeners.forEach((listener) => listener());
}

function erase(folder) {
  if (folder.exists) folder.delete();
}

export function watchKeptFiles(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const listKeptFiles = () =>
  (listed ??= (shelf().exists ? shelf().list() : [])
    .map((folder) => new File(folder, ABOUT))
    .filter((about) => about.exists)
    .map((about) => JSON.parse(about.textSync()))
    .sort((one, other) => other.keptAt - one.keptAt));

/** The folder is filled in the cache and moved when whole, so a cut download is never listed. */
export async function keepFile({ url, ...file }, { onProgress, signal }) {
  const folder = new Directory(staging(), file.fileKey);
  erase(folder);
  folder.create({ intermediates: true });
  await File.downloadFileAsync(url, new File(folder, file.fileName), {
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten / file.sizeBytes),
  });
  const about = new File(folder, ABOUT);
  about.create();
  await about.write(JSON.stringify({ ...file, keptAt: Date.now() }));
  shelf().create({ idempotent: true });
  erase(fileOf(file).parentDirectory);
  await folder.move(shelf());
  changed();
}

export const shareKeptFile = (kept) =>
  shareAsync(fileOf(kept).uri, { mimeType: kept.mimeType, dialogTitle: kept.fileName });

/** Gives false when the phone has no app for this type of file. */
export async function openKeptFile(kept) {
  const { title, mimeType } = kept;
  const canOpen = await fileOf(kept).canPreview({ mimeType });
  if (canOpen) await fileOf(kept).preview({ title, mimeType });
  return canOpen;
}

export function removeKeptFile(kept) {
  erase(fileOf(kept).parentDirectory);
  changed();
}

export function eraseKeptFiles() {
  erase(staging());
  erase(shelf());
  changed();
}
