import { z } from 'zod';
import { characters } from './fields.js';

export const MAX_CELL_SPAN = 20;

const SAFE_LINK = /^(https?:\/\/[^\s/\\?#]+([/?#]|$)|mailto:\S)/i;

/** Only a whole web or mail address is stored as a link, or opened. */
export const isSafeLink = (href) => SAFE_LINK.test(href ?? '');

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
