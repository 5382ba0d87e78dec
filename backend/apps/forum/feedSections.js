import { threadCard } from '@chalkbridge/rules/forum';
import { newestThreadsFor } from './threadQueries.js';

export const feedSections = ({ db }, { presentCard }) => ({
  threads: {
    card: threadCard,
    list: async (member) => (await newestThreadsFor(db, member)).map(presentCard),
  },
});
