import { hasEntryList, MAX_ENTRIES } from '@chalkbridge/rules/profileEntries';
import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './entryQueries.js';
import { lockProfile } from './queries.js';

export function createEntryService({ db }) {
  const add = (member, list, fields) =>
    db.transaction(async (tx) => {
      if (!hasEntryList(found(await lockProfile(tx, member.id)), list))
        throw new Refusal('forbidden');
      const { count } = await queries.countEntries(tx, list, member.id);
      if (count >= MAX_ENTRIES) throw new Refusal('too_many_entries');
      return queries.insertEntry(tx, list, { ...fields, userId: member.id });
    });

  async function change(member, list, id, fields) {
    const changes = { ...fields, editedAt: new Date() };
    return found(await queries.updateEntry(db, list, { id, userId: member.id }, changes));
  }

  const remove = async (member, list, id) =>
    found(await queries.deleteEntry(db, list, { id, userId: member.id }));

  return { add, change, remove };
}
