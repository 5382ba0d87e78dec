import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const require = createRequire(import.meta.url);

const ALPHABETS = ['noto-serif', 'noto-serif-thai', 'noto-naskh-arabic'];
const [CHINESE, JAPANESE, KOREAN] = ['noto-serif-sc', 'noto-serif-jp', 'noto-serif-kr'];

// The three draw some shared characters differently, and only kana or Hangul tell which is meant.
function likeliestHanTypeface(text) {
  if (/[\p{Script=Hiragana}\p{Script=Katakana}々]/u.test(text)) return JAPANESE;
  return /\p{Script=Hangul}/u.test(text) ? KOREAN : CHINESE;
}

/** From CSS's "U+0102-0103,U+20AB". */
function patternOf(unicodeRange) {
  const ranges = unicodeRange.replace(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}');
  return new RegExp(`[${ranges}]`, 'u');
}

const SLICES = Object.fromEntries(
  [...ALPHABETS, CHINESE, JAPANESE, KOREAN].map((typeface) => [
    typeface,
    // Vietnamese is listed before Latin, which would otherwise build ễ out of loose marks.
    Object.entries(require(`@fontsource-variable/${typeface}/unicode.json`)).map(
      ([subset, unicodeRange]) => ({
        typeface,
        family: `${typeface}-${subset.replace(/[[\]]/g, '')}`,
        pattern: patternOf(unicodeRange),
      }),
    ),
  ]),
);

function load({ typeface, family }) {
  if (!GlobalFonts.has(family)) {
    const file = `@fontsource-variable/${typeface}/files/${family}-wght-normal.woff2`;
    GlobalFonts.registerFromPath(require.resolve(file), family);
  }
  return `"${family}"`;
}

/**
 * A CSS list of font families that can write this text. Each typeface comes in about a hundred
 * slices, and only those that hold one of the text's characters are read.
 */
export function familiesFor(text) {
  const typefaces = new Set([...ALPHABETS, likeliestHanTypeface(text), CHINESE, JAPANESE, KOREAN]);
  const slices = [...typefaces].flatMap((typeface) => SLICES[typeface]);
  const needed = new Set(
    Array.from(` ${text}`, (character) => slices.find(({ pattern }) => pattern.test(character))),
  );
  return slices
    .filter((slice) => needed.has(slice))
    .map(load)
    .join(', ');
}
