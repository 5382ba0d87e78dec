import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './queries.js';

const factsOf = ({ fileName, mimeType, sizeBytes }) => ({ fileName, mimeType, sizeBytes });

export function createResourceService({ db, files, search }, { presentCard, presentResource }) {
  const index = ({ id, title, tags, description, type, language, levels, ownerId }) =>
    search.index('resource', id, {
      title,
      tags,
      description,
      facets: { type, language, level: levels, ownerId },
    });

  async function list(member, query) {
    const page = query.q
      ? search.page(query, queries.searchSource(member, query))
      : queries.pageResources(db, member, query);
    return mapPage(await page, presentCard);
  }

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
        await index(await queries.updateResource(tx, id, { ...factsOf(file), ready: true }));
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
