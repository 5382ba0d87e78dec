import { mapPage } from '../../platform/database/paging.js';
import { found, ownedBy } from '../../platform/refusal.js';
import * as queries from './commentQueries.js';
import { canSeeResource } from './queries.js';

export function createCommentService({ db, notifications }, { presentComment }) {
  async function list(member, resourceId, query) {
    const page = await queries.pageComments(db, member, resourceId, query);
    if (page.items.length === 0) found(await canSeeResource(db, member, resourceId));
    return mapPage(page, presentComment);
  }

  const read = async (member, id) =>
    presentComment(found(await queries.findComment(db, member, id)));

  const add = (member, resourceId, input) =>
    db.transaction(async (tx) => {
      const comment = found(await queries.insertComment(tx, member, resourceId, input));
      await notifications.notify([comment.resourceOwnerId], {
        type: 'comment',
        refId: resourceId,
        sourceId: comment.id,
        actorId: member.id,
      });
      return presentComment(comment);
    });

  async function edit(member, id, changes) {
    ownedBy(member, await queries.findComment(db, member, id), 'authorId');
    const comment = await queries.updateComment(db, id, { ...changes, editedAt: new Date() });
    return presentComment(found(comment));
  }

  async function remove(member, id) {
    ownedBy(member, await queries.findComment(db, member, id), 'authorId');
    await queries.deleteComment(db, id);
  }

  return { list, read, add, edit, remove };
}
