import { ENTRY_LISTS, hasEntryList } from '@chalkbridge/rules/profileEntries';
import { ENTRY_COLUMNS } from './entryQueries.js';

// Entries outlast a change of account type, and show again when it is changed back.
const partFor = (list) => ({
  view: ENTRY_LISTS[list].view.array(),
  column: ENTRY_COLUMNS[list],
  present: (entries, profile) => (hasEntryList(profile, list) ? entries : []),
});

export const profileParts = {
  experiences: partFor('experiences'),
  certifications: partFor('certifications'),
};
