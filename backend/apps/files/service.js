import { found, Refusal } from '../../platform/refusal.js';
import { ORIGINAL, storeKey } from './links.js';
import * as queries from './queries.js';

const listOf = (fileKeys) => [fileKeys].flat().filter(Boolean).map(String);

/** What other domains do with files. Each call joins the caller's transaction. */
export function createFileService({ db, fileStore, scheduler, declared }, links) {
  /** Claims a member's confirmed upload of this purpose (or these), once. A refusal stands beside `field`. */
  async function take(member, fileKey, purpose, field = `${purpose}Key`) {
    const file = await queries.markUsed(db, member.id, fileKey ?? null, [purpose].flat());
    if (!file) throw Refusal.about(field, 'file_unavailable');
    return file;
  }

  /** Links die with the commit, and a task that commits with it erases the bytes. Gives a count. */
  async function remove(oneOrMany) {
    const fileKeys = listOf(oneOrMany);
    if (fileKeys.length === 0) return 0;
    return db.transaction(async (tx) => {
      await scheduler.enqueue('eraseFiles', { fileKeys });
      return queries.deleteFiles(tx, fileKeys);
    });
  }

  const removeAllOf = async (ownerId) =>
    remove((await queries.findKeysOwnedBy(db, ownerId)).map(({ id }) => id));

  const listOwn = (ownerId) => queries.findWholeFilesOwnedBy(db, ownerId);

  async function setHidden(oneOrMany, hidden) {
    const fileKeys = listOf(oneOrMany);
    if (fileKeys.length > 0) await queries.setFilesHidden(db, fileKeys, hidden);
  }

  const sweep = () =>
    db.transaction(async (tx) =>
      remove((await queries.lockAbandonedFiles(tx)).map(({ id }) => id)),
    );

  const read = (fileKey, { part, range } = {}) => fileStore.read(storeKey(fileKey, part), range);

  /** Keeps something made from a file, such as a preview, that is hidden and removed with it. */
  const addDerived = (fileKey, { name, mimeType, bytes }) =>
    db.transaction(async (tx) => {
      if (await queries.upsertDerived(tx, fileKey, { name, mimeType, sizeBytes: bytes.length }))
        await fileStore.write(storeKey(fileKey, name), bytes);
    });

  async function followLink(link) {
    links.checkDownload(link);
    const { id, part, grant } = link;
    if (grant) {
      const [kind, grantId] = grant.split('-');
      found(await declared('fileGrants')[kind](grantId, id));
    }
    const file = await (part === ORIGINAL
      ? queries.findFile(db, id)
      : queries.findDerived(db, id, part));
    found(file && (!file.hidden || link.evenHidden));
    return { ...file, open: (range) => read(id, { part, range }) };
  }

  return { take, remove, removeAllOf, listOwn, setHidden, sweep, read, addDerived, followLink };
}
