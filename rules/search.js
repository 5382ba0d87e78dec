import { z } from 'zod';
import { oneOf, searchText } from './fields.js';
import { pageQuery } from './paging.js';

export const SEARCH_KINDS = ['resources', 'threads', 'people', 'jobs', 'workshops', 'news'];

/** A cursor belongs to the list of one kind. */
export const searchQuery = pageQuery
  .extend({ q: searchText.optional(), kind: oneOf(SEARCH_KINDS).optional() })
  .refine(({ cursor, kind }) => kind || !cursor, { path: ['kind'], error: 'required' });

/** The words round a match, as written. Each highlight is a `[start, end]` to give to `slice`. */
export const passageView = z.object({
  text: z.string(),
  highlights: z.array(z.tuple([z.number(), z.number()])),
});
