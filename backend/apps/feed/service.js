import { z } from 'zod';

const SECTIONS = ['threads', 'resources', 'workshops', 'news'];

const bySection = (values) =>
  Object.fromEntries(SECTIONS.map((name, index) => [name, values[index]]));

/** Domains declare `feedSections`, each with the schema of its `card` and `list(member)`. */
export function createFeedService({ declared }) {
  const sections = () => SECTIONS.map((name) => declared('feedSections')[name]);

  return {
    view: z.lazy(() => z.object(bySection(sections().map(({ card }) => z.array(card))))),
    read: async (member) =>
      bySection(await Promise.all(sections().map(({ list }) => list(member)))),
  };
}
