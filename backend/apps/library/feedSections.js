import { resourceCard } from '@chalkbridge/rules/library';
import { newestResourcesFor } from './queries.js';

export const feedSections = ({ db }, { presentCard }) => ({
  resources: {
    card: resourceCard,
    list: async (member) => (await newestResourcesFor(db, member)).map(presentCard),
  },
});
