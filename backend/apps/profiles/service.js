import { canChangeAccountType, isOrganisation } from '@chalkbridge/rules/permissions';
import { profilePage } from '@chalkbridge/rules/profiles';
import { z } from 'zod';
import { onlyPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { seenInFullBy } from './privacy.js';
import * as queries from './queries.js';
import { PERSON_KIND, searchDocumentOf } from './searchDocument.js';

/**
 * Domains declare `profileOpeners`, each `(viewer, member)` giving an SQL condition on which the
 * viewer sees that whole profile. They also declare `profileParts`, each a field of the profile's
 * page with its `view`, `column(viewer, member)` and perhaps `present`. A limited profile has only
 * the parts that say `evenLimited`.
 */
export function createProfileService({ db, files, search, declared }, presenter) {
  const inFull = (viewer) => seenInFullBy(viewer, declared('profileOpeners'));
  const mapParts = (valueOf) =>
    Object.fromEntries(
      Object.entries(declared('profileParts')).map(([name, part], at) => [name, valueOf(part, at)]),
    );

  async function findOwn(userId) {
    const profile = await queries.findProfile(db, userId);
    return profile ? presenter.presentProfile(profile) : null;
  }

  async function read(viewer, userId) {
    const parts = Object.values(declared('profileParts'));
    const row = found(
      await queries.findProfileFor(db, viewer, userId, { inFull: inFull(viewer), parts }),
    );
    return {
      ...presenter.presentPage(row),
      ...mapParts(({ evenLimited, present = (value) => value }, at) =>
        row.inFull || evenLimited ? present(row[`part${at}`], row) : undefined,
      ),
    };
  }

  /** A list that its query's `field` narrows to one member is a portfolio, which a limited profile lacks. */
  const guardPortfolio = (field, list) => async (viewer, query) => {
    const userId = query[field] ?? viewer.id;
    const isOpen =
      userId === viewer.id || (await queries.isShownInFull(db, userId, inFull(viewer)));
    return isOpen ? list(viewer, query) : onlyPage([]);
  };

  async function replacePhoto(member, current, photoKey) {
    if (photoKey) await files.take(member, photoKey, 'photo');
    if (photoKey && current.hidden) await files.setHidden(photoKey, true);
    await files.remove(current.photoKey);
  }

  function saveOwn(member, fields) {
    return db.transaction(async (tx) => {
      if (!member.accountType)
        await queries.insertProfile(tx, { ...fields, userId: member.id, photoKey: null });
      const current = found(await queries.lockProfile(tx, member.id));
      const { accountType = current.accountType, photoKey = current.photoKey } = fields;
      if (!canChangeAccountType(current.accountType, accountType))
        throw Refusal.about('accountType', 'account_type_fixed');
      if (photoKey !== current.photoKey) await replacePhoto(member, current, photoKey);

      const profile = await queries.updateProfile(tx, member.id, {
        ...fields,
        visibility: isOrganisation(current) ? 'public' : fields.visibility,
        editedAt: new Date(),
      });
      await search.index(PERSON_KIND, member.id, searchDocumentOf(profile));
      return presenter.presentProfile(profile);
    });
  }

  return {
    findOwn,
    read,
    saveOwn,
    guardPortfolio,
    pageView: z.lazy(() => profilePage.extend(mapParts(({ view }) => view.optional()))),
    /** Columns for `presentCard`: of the profile `p` in the caller's select, and of any member's id. */
    card: (viewer) => queries.card(inFull(viewer)),
    cardOf: (viewer, memberColumn) => queries.cardOf(inFull(viewer), memberColumn),
    presentCard: presenter.presentCard,
    presentPerson: presenter.presentPerson,
  };
}
