import { hash } from 'node:crypto';
import { foldedWords } from './words.js';

/**
 * How documents and queries spell the index's terms. Fields and beginnings of words are terms of
 * their own, as GIN answers a weight by reading each row, and a `:*` by reading every match.
 */

export const MAX_PREFIX_LENGTH = 20;

/** What the terms of each field begin with. The kind's initial keeps the kinds' lists apart. */
export const fieldsOf = ([initial]) => ({
  title: `${initial}T`,
  summary: `${initial}S`,
  contents: `${initial}C`,
  part: `${initial}P`,
});

export const spellingTerm = (spelling) => `=${spelling}`;
export const prefixTerm = (prefix) => `${prefix}-`;

export const wholeTitleTerm = (title) =>
  `~${hash('sha256', foldedWords(title).join(' '), 'base64url').slice(0, 10)}`;

export const facetTerms = (facets = {}) =>
  Object.entries(facets).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `#${name}=${value}`),
  );

/** The blocks of ids that the `search_hits` function walks through. */
export const blockTerms = (kind, id) =>
  [8n, 12n, 16n].map((bits) => `@${kind}/${bits}/${BigInt(id) >> bits}`);

export const quoted = (term) => `'${term.toWellFormed().replace(/['\\]/g, '$&$&')}'`;
