import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './queries.js';

const factsOf = ({ fileName, mimeType, sizeBytes }) => ({ fileName, mimeType, sizeBytes });

export function createResourceService({ db, files }, { presentCard, presentResource }) {
  const list = async (member, query) =>
    mapPage(await queries.pageResources(db, member, query), presentCard);

  const read = async (member, id) =>
    presentResource(found(await queries.findResource(db, member, id)));

  function beginUpload(member, { purpose, ...input }) {
    return db.transaction(async (tx) => {
      const file = await files.uploads.announce(member, { purpose, ...factsOf(input) });
      const id = file.fileKey;
      if (purpose === 'resource')
        await queries.insertResource(tx, { ...input, ...factsOf(file), id, ownerId: member.id });
      return { id, uploadUrl: file.uploadUrl };
    });
  }

  function confirmUpload(member, id) {
    return db.transaction(async (tx) => {
      const file = await files.uploads.confirm(member, id);
      if (file.purpose !== 'resource') return { ...file, url: files.linkTo(id) };
      if (file.status !== 'used') {
        await files.take(member, id, 'resource');
        await queries.updateResource(tx, id, { ...factsOf(file), ready: true });
      }
      return read(member, id);
    });
  }

  async function remove(member, id) {
    const resource = await queries.findResource(db, member, id);
    if (resource && resource.ownerId !== member.id) throw new Refusal('forbidden');
    await files.uploads.cancel(member, id);
  }

  return { list, read, beginUpload, confirmUpload, remove };
}
