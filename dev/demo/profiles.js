import { ENTRY_LISTS } from '@chalkbridge/rules/profileEntries';
import { CAREERS } from './content/careers.js';

export const profileEvents = Object.entries(CAREERS).map(
  ([who, { posts = [], certificates = [] }]) => ({
    daysAgo: 55,
    async happen({ services, members }) {
      const add = (list, fields) =>
        services.profiles.entries.add(members[who], list, ENTRY_LISTS[list].input.parse(fields));
      for (const [position, institution, startDate, endDate] of posts)
        await add('experiences', { position, institution, startDate, endDate });
      for (const [name, issuer, year] of certificates)
        await add('certifications', { name, issuer, year });
    },
  }),
);
