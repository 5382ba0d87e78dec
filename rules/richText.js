import { z } from 'zod';
import { characters, line } from './fields.js';

export const MAX_CELL_SPAN = 20;
export const MAX_PICTURES = 10;
export const MAX_MENTIONS = 30;
export const MAX_DESCRIPTION = 300;

/** How the server names a mentioned member who has left. */
export const DELETED_MEMBER = { en: 'Deleted member', vi: 'Thành viên đã xóa' };

export const pictureInput = z.object({ description: line({ max: MAX_DESCRIPTION }) });

export const readingInput = z.object({
  base: line({ min: 1, max: 40 }),
  reading: line({ min: 1, max: 120 }),
});

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const roman = (count) => count < 40 && 'x'.repeat(count / 10) + ROMAN_UNITS[count % 10];
const letter = (count) => 'abcdefghijklmnopqrstuvwxyz'[count - 1];

/** A list's `type`, other than digits. It is kept because "the answer is B" depends on it. */
export const LIST_TYPES = ['I', 'i', 'A', 'a'];

/** What a list of this type shows for its item `count`: digits, once its own signs run out. */
export function listCounter(type, count) {
  const sign = { i: roman, a: letter }[type?.toLowerCase()]?.(count) || String(count);
  return type === type?.toUpperCase() ? sign.toUpperCase() : sign;
}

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
