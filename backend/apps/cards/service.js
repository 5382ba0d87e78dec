import { onlyPage } from '../../platform/database/paging.js';
import { findCards } from './queries.js';

/**
 * Domains declare `cardKinds`. Each is `(viewer, ids) => sql`, and selects the `id`, `title`,
 * `author_id`, `hidden` and JSON `facts` of those that the viewer may open.
 */
export const createCardService = ({ db, declared }) => ({
  resolve: async (member, references) =>
    onlyPage(await findCards(db, declared('cardKinds'), member, references)),
});
