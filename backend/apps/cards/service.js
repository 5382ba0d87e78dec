import { findCards } from './queries.js';

/**
 * Domains declare `cardKinds`. Each is `(viewer, ids) => sql`, and selects the `id`, `title`,
 * `author_id`, `hidden` and JSON `facts` of those that the viewer may open.
 */
export const createCardService = ({ db, declared }) => ({
  resolve: async (member, references) => ({
    items: await findCards(db, declared('cardKinds'), member, references),
    nextCursor: null,
  }),
});
