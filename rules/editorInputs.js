import { z } from 'zod';
import { characters, line } from './fields.js';
import { isSafeLink, MAX_DESCRIPTION, MAX_READING_BASE } from './richText.js';

export const pictureInput = z.object({ description: line({ max: MAX_DESCRIPTION }) });

export const readingInput = z.object({
  base: line({ min: 1, max: MAX_READING_BASE }),
  reading: line({ min: 1, max: 120 }),
});

function withScheme(address) {
  if (/^[^\s@/:]+@[^\s@/]+$/.test(address)) return `mailto:${address}`;
  return /^[^\s/:]+\.[^\s/:]/.test(address) ? `https://${address}` : address;
}

export const linkInput = z.object({
  href: characters({ min: 1, max: 2000 }, (typed) => withScheme(typed.trim())).refine(
    isSafeLink,
    'bad_link_address',
  ),
});
