import { proficienciesFor } from '@chalkbridge/rules/catalogue';
import { mapPage, onlyPage } from '../../platform/database/paging.js';
import { found, ownedBy, Refusal } from '../../platform/refusal.js';
import * as queries from './queries.js';
import { searchDocumentOf } from './searchDocument.js';
import { suggestTextbooks } from './textbookQueries.js';
import { textbookKey, unitKey } from './textbooks.js';

const factsOf = ({ fileName, mimeType, sizeBytes }) => ({ fileName, mimeType, sizeBytes });

const spelt = (field, text, keyOf) =>
  text !== undefined && { [field]: text || null, [`${field}Key`]: text ? keyOf(text) : null };

const withKeys = (fields) => ({
  ...fields,
  ...spelt('textbook', fields.textbook, textbookKey),
  ...spelt('unit', fields.unit, unitKey),
});

function checkScale({ language, proficiency }) {
  if (proficiency && !proficienciesFor(language).includes(proficiency))
    throw Refusal.about('proficiency', 'wrong_scale');
}

export function createResourceService(
  { db, files, search, previews, profiles },
  { presentCard, presentResource },
) {
  async function list(member, query) {
    const page = query.q
      ? search.page(query, queries.searchSource(member, query))
      : queries.pageResources(db, member, query);
    return mapPage(await page, presentCard);
  }

  const listForHome = async (member) =>
    (await queries.newestResourcesFor(db, member)).map(presentCard);

  const read = async (member, id) =>
    presentResource(found(await queries.findResource(db, member, id)));

  const readPreview = async (member, id, query) => previews.read(await read(member, id), query);

  const listTextbooks = async (query) => onlyPage(await suggestTextbooks(db, query));

  function beginUpload(member, { purpose, durationMs, ...input }) {
    checkScale(input);
    return db.transaction(async (tx) => {
      const file = await files.uploads.announce(member, { purpose, durationMs, ...factsOf(input) });
      const id = file.fileKey;
      const resource = { ...withKeys(input), ...factsOf(file), id, ownerId: member.id };
      if (purpose === 'resource') await queries.insertResource(tx, resource);
      return { id, uploadUrl: file.uploadUrl };
    });
  }

  async function indexAndPresent(resource) {
    await previews.index('resource', resource, searchDocumentOf(resource));
    return presentResource(resource);
  }

  function confirmUpload(member, id) {
    return db.transaction(async (tx) => {
      const file = await files.uploads.confirm(member, id);
      if (file.purpose !== 'resource') return { ...file, url: files.linkTo(id) };
      if (file.status === 'used') return read(member, id);
      const [, resource] = await Promise.all([
        files.take(member, id, 'resource'),
        queries.updateOwnResource(tx, member, { id }, { ...factsOf(file), ready: true }),
      ]);
      return indexAndPresent(resource);
    });
  }

  function edit(member, id, changes) {
    return db.transaction(async (tx) => {
      const columns = { ...withKeys(changes), editedAt: new Date() };
      const resource = await queries.updateOwnResource(tx, member, { id, ready: true }, columns);
      if (!resource)
        throw new Refusal(
          (await queries.canSeeResource(tx, member, id)) ? 'forbidden' : 'not_found',
        );
      checkScale(resource);
      return indexAndPresent(resource);
    });
  }

  async function remove(member, id) {
    const resource = await queries.findResource(db, member, id);
    if (resource) ownedBy(member, resource, 'ownerId');
    await files.uploads.cancel(member, id);
  }

  return {
    list: profiles.guardPortfolio('ownerId', list),
    listForHome,
    read,
    readPreview,
    listTextbooks,
    beginUpload,
    confirmUpload,
    edit,
    remove,
  };
}
