import { deviceStorage } from './deviceStorage';
import { saveBytes } from './downloadFolder';

/** Files that a member asked to keep, in the site's own storage, which plain http does not have. */

export const CAN_KEEP_FILES = 'caches' in globalThis;

// A member's shelf is a cache of bytes and a stored list, both under this name.
const shelfOf = (userId) => `keptFiles/${userId}`;
const openShelf = ({ userId }) => caches.open(shelfOf(userId));
const addressOf = ({ fileKey }) => `/kept/${fileKey}`;

const listeners = new Set();
const listed = {};

function changed(shelf) {
  delete listed[shelf];
  listeners.forEach((listener) => listener());
}

deviceStorage.onChangeElsewhere(changed);

function writeList({ userId }, files) {
  localStorage.setItem(shelfOf(userId), JSON.stringify(files));
  changed(shelfOf(userId));
}

export function watchKeptFiles(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const listKeptFiles = (userId) =>
  (listed[shelfOf(userId)] ??= JSON.parse(localStorage.getItem(shelfOf(userId))) ?? []);

const allBut = ({ userId, fileKey }) =>
  listKeptFiles(userId).filter((kept) => kept.fileKey !== fileKey);

/** A file is listed only once it is stored whole. */
export async function keepFile({ url, ...file }, { onProgress, signal }) {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`The file's link answered ${response.status}.`);
  let received = 0;
  const counter = new TransformStream({
    transform(chunk, onward) {
      onProgress((received += chunk.length) / file.sizeBytes);
      onward.enqueue(chunk);
    },
  });
  const shelf = await openShelf(file);
  await shelf.put(addressOf(file), new Response(response.body.pipeThrough(counter)));
  writeList(file, [{ ...file, keptAt: Date.now() }, ...allBut(file)]);
  // Otherwise the browser may clear the site's storage when the device runs short of space.
  navigator.storage?.persist();
}

async function read(kept) {
  const stored = await (await openShelf(kept)).match(addressOf(kept));
  return new File([await stored.blob()], kept.fileName, { type: kept.mimeType });
}

/** Keeps a file of the member's own that has yet to be uploaded. It is not listed. */
export async function keepUnsentFile(kept, { blob }) {
  await (await openShelf(kept)).put(addressOf(kept), new Response(blob));
}

export async function readUnsentFile(kept) {
  const blob = await read(kept);
  return { blob, uri: URL.createObjectURL(blob) };
}

/** The browser passes the copy to whichever app opens its type. */
export async function openKeptFile(kept) {
  await saveBytes(await read(kept), kept);
  return true;
}

export async function shareKeptFile(kept) {
  const file = await read(kept);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Many browsers have no share sheet, or none for Office files.
    if (error.name !== 'AbortError') await saveBytes(file, kept);
  }
}

export async function removeKeptFile(kept) {
  writeList(kept, allBut(kept));
  await (await openShelf(kept)).delete(addressOf(kept));
}

export function eraseKeptFiles(userId) {
  localStorage.removeItem(shelfOf(userId));
  globalThis.caches?.delete(shelfOf(userId));
  changed(shelfOf(userId));
}
