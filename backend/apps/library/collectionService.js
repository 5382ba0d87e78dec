import { MAX_COLLECTION_SIZE } from '@chalkbridge/rules/collections';
import { mapPage } from '../../platform/database/paging.js';
import { found, ownedBy, Refusal } from '../../platform/refusal.js';
import * as queries from './collectionQueries.js';

export function createCollectionService({ db, profiles }, { presentCard, presentCollection }) {
  const list = async (member, query) =>
    mapPage(await queries.pageCollections(db, member, query), presentCollection);

  async function read(member, id) {
    const collection = found(await queries.findCollection(db, member, id));
    const resources = await queries.listItems(db, member, id);
    return { ...presentCollection(collection), resources: resources.map(presentCard) };
  }

  async function append(member, id, resourceIds) {
    const { visible, size } = await queries.appendItems(db, member, id, resourceIds);
    found(visible === resourceIds.length);
    if (size > MAX_COLLECTION_SIZE) throw new Refusal('collection_full');
  }

  const asOwner = (member, id, change) =>
    db.transaction(async (tx) => {
      ownedBy(member, await queries.lockCollection(tx, member, id), 'ownerId');
      return change(tx);
    });

  const create = (member, { resourceIds, ...fields }) =>
    db.transaction(async (tx) => {
      const { id } = await queries.insertCollection(tx, { ...fields, ownerId: member.id });
      await append(member, id, resourceIds);
      return read(member, id);
    });

  const edit = (member, id, changes) =>
    asOwner(member, id, async (tx) => {
      await queries.updateCollection(tx, id, { ...changes, editedAt: new Date() });
      return read(member, id);
    });

  return {
    list: profiles.guardPortfolio('ownerId', list),
    read,
    create,
    edit,
    remove: (member, id) => asOwner(member, id, (tx) => queries.deleteCollection(tx, id)),
    addItem: (member, id, resourceId) =>
      asOwner(member, id, () => append(member, id, [resourceId])),
    removeItem: (member, id, resourceId) =>
      asOwner(member, id, (tx) => queries.deleteItem(tx, id, resourceId)),
    reorder: (member, id, resourceIds) =>
      asOwner(member, id, (tx) => queries.reorderItems(tx, id, resourceIds)),
  };
}
