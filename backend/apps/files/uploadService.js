import { claimProblem, STORAGE_BYTES } from '@chalkbridge/rules/files';
import { found, Refusal } from '../../platform/refusal.js';
import { lockMember } from '../identity/index.js';
import { refuseFor, storeUpload } from './intake.js';
import * as queries from './queries.js';

// A confirmed file may wait for days in a draft, or in the outbox of a phone with no signal.
const HOURS_KEPT = { announced: 1, arriving: 24, stored: 1, confirmed: 7 * 24 };

const atStep = (status) => ({
  status,
  sweepAt: new Date(Date.now() + HOURS_KEPT[status] * 3_600_000),
});

export function createUploadService({ db, fileStore }, links, files) {
  async function checkQuota(tx, member, sizeBytes) {
    // The lock makes one member's uploads take turns, so that each counts the others.
    const { emailConfirmed } = found(await lockMember(tx, member));
    const { usedBytes } = await queries.measureStorage(tx, member.id);
    if (!emailConfirmed && usedBytes + sizeBytes > STORAGE_BYTES.unconfirmed)
      throw new Refusal('storage_needs_confirmation');
    if (usedBytes + sizeBytes > STORAGE_BYTES.confirmed) throw new Refusal('storage_full');
  }

  async function announce(member, { purpose, fileName, mimeType, sizeBytes, durationMs }) {
    refuseFor(claimProblem(purpose, { fileName, mimeType, sizeBytes }));
    return db.transaction(async (tx) => {
      await checkQuota(tx, member, sizeBytes);
      const upload = {
        ownerId: member.id,
        purpose,
        fileName,
        sizeBytes,
        durationMs,
        ...atStep('announced'),
      };
      const file = await queries.insertFile(tx, upload);
      return { ...file, uploadUrl: links.uploadLink(file.fileKey) };
    });
  }

  async function receive(id, body) {
    const upload = await queries.updateFile(db, { id, status: 'announced' }, atStep('arriving'));
    if (!upload && found(await queries.findFile(db, id))) throw new Refusal('upload_already_sent');
    try {
      if (await queries.isOwnerSuspended(db, id)) throw new Refusal('suspended');
      const facts = await storeUpload(fileStore, upload, body);
      found(await queries.updateFile(db, { id }, { ...facts, ...atStep('stored') }));
    } catch (error) {
      // With no record left to remove, the cause was a cancellation from another request.
      found(await files.remove(id));
      throw error;
    }
  }

  function receiveAt(link, body) {
    links.checkUpload(link);
    return receive(link.id, body);
  }

  const confirm = (member, id) =>
    db.transaction(async (tx) => {
      const file = found(await queries.lockOwnFile(tx, member.id, id));
      if (['announced', 'arriving'].includes(file.status)) throw new Refusal('upload_incomplete');
      return file.status === 'stored' ? queries.updateFile(tx, { id }, atStep('confirmed')) : file;
    });

  /** A resource goes with its file. Any other file in use is removed by the domain that took it. */
  const cancel = (member, id) =>
    db.transaction(async (tx) => {
      const file = found(await queries.lockOwnFile(tx, member.id, id));
      if (file.status === 'used' && file.purpose !== 'resource') throw new Refusal('forbidden');
      await files.remove(id);
    });

  return { announce, receive, receiveAt, confirm, cancel };
}
