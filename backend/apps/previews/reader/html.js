import { MAX_RICH_TEXT } from '@chalkbridge/rules/fields';
import { WORDS_ONLY } from '../../../platform/embeds.js';
import { plainTextOf, sanitise } from '../../../platform/richText.js';
import { THUMBNAIL } from '../parts.js';
import { storable } from './text.js';

const MAX_PAGES = 300;

/** Rich text, with those pictures that were taken from the document itself. */
export const cleanDocument = (html, pictures) =>
  sanitise(html, {
    tags: ['img'],
    attributes: { img: ['src', 'width', 'height', 'alt'] },
    transforms: {
      img: (tagName, { src, ...others }) =>
        Object.hasOwn(pictures, src) ? { tagName, attribs: { src, ...others } } : WORDS_ONLY,
    },
  });

/** The preview ends before a page that is too much for a phone. Its words are still searched. */
export function readingOf(htmlPages, pictures, thumbnail) {
  const end = htmlPages.findIndex(
    (html, index) => index === MAX_PAGES || html.length > MAX_RICH_TEXT,
  );
  return {
    contents: storable(htmlPages.map(plainTextOf).join('\n')),
    totalPages: htmlPages.length,
    pages: htmlPages.slice(0, end < 0 ? undefined : end).map((html) => ({ html: storable(html) })),
    pictures: { ...pictures, ...(thumbnail && { [THUMBNAIL]: thumbnail }) },
  };
}
