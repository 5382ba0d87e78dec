import { id } from '@chalkbridge/rules/fields';
import { z } from 'zod';
import { mapPage } from '../../platform/database/paging.js';
import { found } from '../../platform/refusal.js';
import { findContent, lockTarget } from './contentQueries.js';
import { endHiding, pageHidden } from './logQueries.js';

const ID_TYPES = { bigint: id, uuid: z.guid() };

/**
 * Domains declare `contentKinds`, one for each type of target:
 * - `select(id)`: one row whoever asks, or none once it is gone. It has `author_id`, `hidden`, and
 *   any of `title`, `text`, `file_key`, `parent_id`, and `body_html` with its `picture_keys`
 *   and `mention_ids`.
 * - `isVisible(member, id)`: whether this member can see it, and so report it
 * - `setHidden(id, hidden)`: changes it, with its counts and files
 * - `idType`, where its ids are not bigints
 */
export function createContentService({ db, declared }, presenter, log) {
  const kinds = () => declared('contentKinds');

  function kindOf({ targetType, targetId }) {
    const kind = found(kinds()[targetType]);
    found(ID_TYPES[kind.idType ?? 'bigint'].safeParse(targetId).success);
    return kind;
  }

  async function readAs(member, target) {
    const kind = kindOf(target);
    found(await kind.isVisible(member, target.targetId));
    return found(await findContent(db, kind, target.targetId));
  }

  /** Gives nothing when the content is gone. The caller holds the target's lock. */
  async function setHidden(moderator, target, { hidden, reason }) {
    const kind = kindOf(target);
    const content = await findContent(db, kind, target.targetId);
    if (!content || content.hidden === hidden) return content;

    const { authorId, parentId } = content;
    await kind.setHidden(target.targetId, hidden);
    if (!hidden) await endHiding(db, target);
    const entry = { ...target, parentId, memberId: authorId, inForce: hidden, reason };
    await log.recordAndTell(moderator, hidden ? 'hide' : 'restore', entry);
    return content;
  }

  const restore = (moderator, target) =>
    db.transaction(async (tx) => {
      await lockTarget(tx, target);
      found(await setHidden(moderator, target, { hidden: false }));
    });

  return {
    readAs,
    hide: (moderator, target, reason) => setHidden(moderator, target, { hidden: true, reason }),
    restore,
    listHidden: async (query) =>
      mapPage(await pageHidden(db, kinds(), query), presenter.presentEntry),
  };
}
