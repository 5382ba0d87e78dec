import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { lockResource } from './queries.js';
import * as queries from './reactionQueries.js';

/** What a member does with a resource in one tap: rating, saving and downloading it. */
export function createReactionService({ db }, { presentCard }) {
  /** Null `stars` takes the rating back. */
  const rate = (member, id, stars) =>
    db.transaction(async (tx) => {
      const { ownerId } = found(await lockResource(tx, member, id));
      if (ownerId === member.id) throw new Refusal('own_resource');
      return { ...(await queries.setRating(tx, id, member.id, stars)), myStars: stars };
    });

  return {
    rate,
    save: async (member, id) => found(await queries.insertSave(db, member, id)),
    unsave: (member, id) => queries.deleteSave(db, member, id),
    listSaved: async (member, query) =>
      mapPage(await queries.pageSaved(db, member, query), presentCard),
    countDownload: async (member, id) => found(await queries.insertDownload(db, member, id)),
  };
}
