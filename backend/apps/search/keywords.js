import { firstCharacters } from '@chalkbridge/rules/fields';
import * as terms from './terms.js';
import { forEachGram, readRun, readWord, runsOf, stemOf } from './words.js';

const FEW_KEYWORDS = 2;
const UNUSED_TERM = terms.quoted('~');

const all = (conditions) => `(${[...new Set(conditions)].join(' & ')})`;
const any = (conditions) => `(${conditions.join(' | ')})`;

/** The longest gram at each character, leaving out those that lie inside the one before. */
function coveringGrams(run) {
  const characters = [...readRun(run)];
  const longest = [];
  let covered = 0;
  forEachGram(characters, (gram, offset, size) => {
    if (covered < characters.length) [longest[offset], covered] = [gram, offset + size];
  });
  return longest;
}

/** What a member typed, as `{ stem, spelling?, folded?, prefix? }`. The last word may be unfinished. */
export function readKeywords(text) {
  const runs = runsOf(text);
  const keywords = runs.flatMap(({ written, unspaced }, index) => {
    if (unspaced) return coveringGrams(written).map((stem) => ({ stem }));
    const { spelling, folded } = readWord(written);
    if (!folded) return [];
    const isLast = index === runs.length - 1;
    const prefix = isLast ? firstCharacters(folded, terms.MAX_PREFIX_LENGTH) : undefined;
    return { stem: stemOf(folded), spelling, folded, prefix };
  });
  return [...new Map(keywords.map((word) => [word.spelling ?? word.stem, word])).values()];
}

const asStem = ({ stem }) => stem;
const asSpelled = ({ stem, spelling }) => (spelling ? terms.spellingTerm(spelling) : stem);
const asAccented = (word) => (word.spelling === word.folded ? word.stem : asSpelled(word));
const asPrefix = ({ prefix }) => (prefix ? [terms.prefixTerm(prefix)] : []);

const inFields = (fields, choices) =>
  fields.flatMap((field) => choices.map((term) => field + term));

/** Each field gives its `conditions` from strict to loose. Its loosest takes in every earlier one. */
const tiersOf = (fields, among) =>
  fields.flatMap(({ conditions, share = 1 }, index) =>
    [...new Set(conditions)].map((matching, step, steps) => {
      const better = [fields[index - 1]?.conditions.at(-1) ?? UNUSED_TERM, ...steps.slice(0, step)];
      return { matching, untaken: `!${any(better)}`, among, share };
    }),
  );

/**
 * The tsqueries of a search: `inThing`, `anywhere` (which takes in its parts), and `tiers`, which
 * share the matches out from best to worst. A match's tier depends on nothing but its own text,
 * so a cursor keeps its meaning while others write. A tier is sought `among` things, parts or both.
 * `places` are the terms that can show where in a body the keywords are.
 */
export function conditionsFor(text, keywords, source) {
  const { kind, facets, order = 'relevance', visiblePart, titleOnly } = source;
  const { title, summary, contents, part } = terms.fieldsOf(kind);
  const each = (choicesFor) => all(keywords.map((word) => any(choicesFor(word).map(terms.quoted))));
  const exactly = (way, field) => each((word) => [field + way(word)]);
  const loosely = (...fields) =>
    each((word) => [fields.at(-1) + word.stem, ...inFields(fields, asPrefix(word))]);
  const filtered = (condition) => all([condition, ...terms.facetTerms(facets).map(terms.quoted)]);

  const [inTitle, inSummary] = [loosely(title), loosely(title, summary)];
  const inThing = loosely(title, summary, contents);
  const inParts = visiblePart ? [exactly(asStem, part)] : [];
  const anywhere = titleOnly ? inTitle : any([inThing, ...inParts]);

  const wholeTitle = all([terms.quoted(terms.wholeTitleTerm(text)), exactly(asAccented, title)]);
  // Each tier is a pass over the index, and many keywords together leave little doubt about each.
  const isShort = keywords.length <= FEW_KEYWORDS;
  const hasAccents = keywords.some(({ spelling, folded }) => spelling !== folded);
  const closely = (field) => (isShort || hasAccents ? [exactly(asAccented, field)] : []);
  const asTyped = isShort ? [exactly(asSpelled, title)] : [];
  const byRelevance = [
    { conditions: [wholeTitle], share: 0 },
    { conditions: [...asTyped, ...closely(title), inTitle], share: 0.1 },
    { conditions: [...closely(summary), inSummary], share: 0.2 },
    { conditions: [...closely(contents), inThing] },
  ];
  const byParts = [{ conditions: inParts }];

  const ranked =
    order === 'relevance'
      ? [...tiersOf(byRelevance, 'things'), ...tiersOf(byParts, 'parts')]
      : tiersOf([{ conditions: [anywhere] }], visiblePart ? 'both' : 'things');
  const tiers = ranked.map((tier) => ({ ...tier, matching: filtered(tier.matching) }));
  const places = inFields(
    [title, summary, contents, part],
    keywords.flatMap((word) => [word.stem, asAccented(word), ...asPrefix(word)]),
  );
  return { inThing, anywhere, tiers, places };
}
