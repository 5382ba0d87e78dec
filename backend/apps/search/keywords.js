import { firstCharacters } from '@chalkbridge/rules/fields';
import * as terms from './terms.js';
import { charactersOf, gramsOf, readWord, runsOf, stemOf } from './words.js';

const { FIELD, quoted } = terms;
const TITLE = [FIELD.title];
const SUMMARY = [...TITLE, FIELD.summary];
const CONTENTS = [...SUMMARY, FIELD.contents];

const all = (conditions) => `(${[...new Set(conditions)].join(' & ')})`;
const any = (conditions) => `(${conditions.join(' | ')})`;

/** The longest gram at each character, leaving out those that lie inside the one before. */
function coveringGrams(run) {
  const characters = charactersOf(run);
  const longest = [];
  for (const { gram, offset, size } of gramsOf(characters)) {
    longest[offset] = gram;
    if (offset + size === characters.length) break;
  }
  return longest;
}

/** What a member typed, as `{ stem, spelling?, folded?, prefix? }`. The last word may be unfinished. */
export function readKeywords(text) {
  const runs = [...runsOf(text)];
  return runs.flatMap(({ written, unspaced }, index) => {
    if (unspaced) return coveringGrams(written).map((stem) => ({ stem }));
    const { spelling, folded } = readWord(written);
    if (!folded) return [];
    const isLast = index === runs.length - 1;
    const prefix = isLast ? firstCharacters(folded, terms.MAX_PREFIX_LENGTH) : undefined;
    return { stem: stemOf(folded), spelling, folded, prefix };
  });
}

// The ways in which a keyword can match, each giving the terms of which one must be present.
const whole = ({ stem }) => [stem];
const asSpelled = (word) => (word.spelling ? [terms.spellingTerm(word.spelling)] : whole(word));
const asAccented = (word) => (word.spelling === word.folded ? whole(word) : asSpelled(word));
const loosely = ({ stem, prefix }) => (prefix ? [stem, terms.prefixTerm(prefix)] : [stem]);

const inFields = (fields, choices) =>
  fields.flatMap((field) => choices.map((term) => field + term));

/**
 * The tsqueries of a search: `inThing`, `anywhere` (which takes in its parts), and `tiers`, which
 * shares the matches out from best to worst. A match's tier depends on nothing but its own text,
 * so a cursor keeps its meaning while others write.
 */
export function conditionsFor(text, keywords, { facets, order = 'relevance', visiblePart }) {
  const within = (fields, way) =>
    all(keywords.map((word) => any(inFields(fields, way(word)).map(quoted))));
  const filtered = (condition) => all([condition, ...terms.facetTerms(facets).map(quoted)]);

  const ladders = [
    [
      all([quoted(terms.wholeTitleTerm(text)), within(TITLE, asAccented)]),
      ...[asSpelled, asAccented, loosely].map((way) => within(TITLE, way)),
    ],
    [asAccented, loosely].map((way) => within(SUMMARY, way)),
    [asAccented, loosely].map((way) => within(CONTENTS, way)),
  ].map((ladder) => [...new Set(ladder)]);
  const ownTiers = ladders.flatMap((ladder, field) =>
    ladder.map((condition, step) => {
      const better = [...ladder.slice(0, step), ...(ladders[field - 1]?.slice(-1) ?? [])];
      return all([condition, ...better.map((other) => `!${other}`)]);
    }),
  );

  const inThing = within(CONTENTS, loosely);
  const inParts = visiblePart ? [within([FIELD.part], whole)] : [];
  const anywhere = filtered(any([inThing, ...inParts]));
  const tiers = order === 'relevance' ? [...ownTiers, ...inParts].map(filtered) : [anywhere];
  return { inThing, anywhere, tiers };
}

/** Every term that can show where in a body the keywords are. */
export const placeTerms = (keywords) =>
  inFields(
    Object.values(FIELD),
    keywords.flatMap((word) => [...loosely(word), ...asAccented(word)]),
  );
