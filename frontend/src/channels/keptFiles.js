import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nameOnPhone } from './nameOnPhone';

/**
 * Files kept for use with no signal. Each account has a shelf among the app's documents, which the
 * system never clears, and each file a folder on it.
 */

export const CAN_KEEP_FILES = true;

const KEPT = 'kept';
const ABOUT = 'about.json';

const shelfOf = (userId) => new Directory(Paths.document, KEPT, userId);
const staging = () => new Directory(Paths.cache, KEPT);
const fileOf = ({ userId, fileKey, fileName }) =>
  new File(shelfOf(userId), fileKey, nameOnPhone(fileName));

const listeners = new Set();
let listed = {};

function changed() {
  listed = {};
  listeners.forEach((listener) => listener());
}

function erase(folder) {
  if (folder.exists) folder.delete();
}

export function watchKeptFiles(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const filesOn = (shelf) =>
  (shelf.exists ? shelf.list() : [])
    .map((folder) => new File(folder, ABOUT))
    .filter((about) => about.exists)
    .map((about) => JSON.parse(about.textSync()))
    .sort((one, other) => other.keptAt - one.keptAt);

export const listKeptFiles = (userId) =>
  (listed[userId] ??= userId ? filesOn(shelfOf(userId)) : []);

/** The folder is filled in the cache and moved when whole, so a cut download is never listed. */
export async function keepFile({ url, ...file }, { onProgress, signal }) {
  const folder = new Directory(staging(), file.fileKey);
  erase(folder);
  folder.create({ intermediates: true });
  await File.downloadFileAsync(url, new File(folder, nameOnPhone(file.fileName)), {
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten / file.sizeBytes),
  });
  const about = new File(folder, ABOUT);
  about.create();
  await about.write(JSON.stringify({ ...file, keptAt: Date.now() }));
  const shelf = shelfOf(file.userId);
  shelf.create({ intermediates: true, idempotent: true });
  erase(fileOf(file).parentDirectory);
  await folder.move(shelf);
  changed();
}

/** Keeps a file of the member's own that has yet to be uploaded. It is not listed. */
export async function keepUnsentFile(kept, { uri }) {
  fileOf(kept).parentDirectory.create({ intermediates: true });
  await new File(uri).copy(fileOf(kept));
}

export async function readUnsentFile(kept) {
  const { exists, uri } = fileOf(kept);
  if (!exists) throw new Error('The kept file is gone.');
  return { uri };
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

export function eraseKeptFiles(userId) {
  erase(staging());
  erase(shelfOf(userId));
  changed();
}
