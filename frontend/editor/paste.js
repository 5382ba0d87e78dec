import { splitReadings } from './reading.js';
import { rebuildWordLists } from './wordLists.js';

function turnHeadingsBold(page) {
  for (const heading of page.querySelectorAll('h1, h2, h3, h4, h5, h6')) {
    // Google Docs gives a heading's words a normal weight of their own.
    for (const span of heading.querySelectorAll('span')) span.style.fontWeight = '';
    const paragraph = page.createElement('p');
    paragraph.appendChild(page.createElement('strong')).append(...heading.childNodes);
    heading.replaceWith(paragraph);
  }
}

/** Documents are spaced with empty lines, whereas here every paragraph has a gap of its own. */
function dropEmptyLines(page) {
  for (const gap of page.querySelectorAll('br'))
    if (gap.previousSibling?.matches?.('p, ul, ol, div, table')) gap.remove();
  for (const paragraph of page.querySelectorAll('p'))
    if (!paragraph.textContent.trim()) paragraph.remove();
}

/** A document underlines its links by hand, and that would stay after the link was removed. */
function plainLinks(page) {
  for (const part of page.querySelectorAll('a, a span')) part.style.textDecoration = '';
}

const parse = (html) => new DOMParser().parseFromString(html, 'text/html');

/** Prepares a stored post, which another program may have written. */
export function tidyStored(html) {
  const page = parse(html);
  splitReadings(page);
  return page.body.innerHTML;
}

/** Prepares HTML from Word, Google Docs or a web page. The editor's schema then drops the styling. */
export function tidyPaste(html) {
  const page = parse(html);
  const isFromThisEditor = page.querySelector('[data-pm-slice]');
  if (isFromThisEditor) return html;
  rebuildWordLists(page);
  turnHeadingsBold(page);
  dropEmptyLines(page);
  plainLinks(page);
  splitReadings(page);
  return page.body.innerHTML;
}
