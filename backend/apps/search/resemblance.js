import * as terms from './terms.js';
import { readWord } from './words.js';

// The number of ways to hold half of the words grows fast.
const MOST_WORDS = 7;
const SHARES = [1, 0.75, 0.5];

const ENGLISH_FILLERS = `a about an and any anyone are at be best can could do does for from get good has
  have help how i in is it me my need of on or our please should some that the their there this tips
  to use way we what when where which who why with would you your`;
const VIETNAMESE_FILLERS = `ai ạ bị các cách cần cho có cô của để được em gì giúp hay hỏi khi không là làm
  mình một nào nên như nhờ những ở sao thầy thế thì tôi trong và về với xin`;
const FILLERS = new Set(
  `${ENGLISH_FILLERS} ${VIETNAMESE_FILLERS}`.split(/\s+/).map((word) => readWord(word).spelling),
);
// Japanese writes its particles and endings in hiragana.
const HIRAGANA = /\p{sc=Hiragana}/u;

/** The words that say what a title is about. Longer ones are rarer, as a rule. */
function tellingWords(keywords) {
  const telling = keywords.filter(({ stem, spelling }) =>
    spelling ? !FILLERS.has(spelling) : !HIRAGANA.test(stem),
  );
  const distinct = [...new Map(telling.map((word) => [word.stem, word])).values()];
  return distinct.toSorted((a, b) => b.stem.length - a.stem.length).slice(0, MOST_WORDS);
}

function atLeast(count, conditions) {
  if (count === 1) return `(${conditions.join(' | ')})`;
  if (count === conditions.length) return `(${conditions.join(' & ')})`;
  const [first, ...rest] = conditions;
  return `(${first} & ${atLeast(count - 1, rest)} | ${atLeast(count, rest)})`;
}

/** Like `conditionsFor`, for titles that share all, most or half of the telling words, and at least two. */
export function conditionsLike(text, keywords, { kind }) {
  const { title } = terms.fieldsOf(kind);
  const inTitle = ({ stem, prefix }) =>
    atLeast(
      1,
      [stem, ...(prefix ? [terms.prefixTerm(prefix)] : [])].map((term) =>
        terms.quoted(title + term),
      ),
    );
  const telling = tellingWords(keywords);
  const [words, shares] = telling.length > 0 ? [telling, SHARES] : [keywords, [1]];
  const fewest = Math.min(2, words.length);
  const counts = new Set(shares.map((share) => Math.max(fewest, Math.ceil(share * words.length))));
  const steps = [...counts].map((count) => atLeast(count, words.map(inTitle)));

  const tiers = steps.map((matching, step) => ({
    matching,
    untaken: step === 0 ? matching : `!${steps[step - 1]}`,
    among: 'things',
    share: step === steps.length - 1 ? 1 : 0.1,
  }));
  return { inThing: steps.at(-1), anywhere: steps.at(-1), tiers };
}
