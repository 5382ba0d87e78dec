import { canChangeAccountType, isOrganisation } from '@chalkbridge/rules/permissions';
import { Refusal } from '../../platform/refusal.js';
import { findProfile, insertProfile, updateProfile } from './queries.js';

export function createProfileService({ db }, presenter) {
  async function findOwn(userId) {
    const profile = await findProfile(db, userId);
    return profile ? presenter.presentProfile(profile) : null;
  }

  function saveOwn(member, fields) {
    return db.transaction(async (tx) => {
      if (!member.accountType) await insertProfile(tx, { userId: member.id, ...fields });
      const current = await findProfile(tx, member.id);
      if (!canChangeAccountType(current.accountType, fields.accountType ?? current.accountType)) {
        throw Refusal.about('accountType', 'account_type_fixed');
      }
      const visibility = isOrganisation(current) ? 'public' : fields.visibility;
      return presenter.presentProfile(
        await updateProfile(tx, member.id, { ...fields, visibility }),
      );
    });
  }

  return { findOwn, saveOwn, presentPerson: presenter.presentPerson };
}
