// The editor's page bundles this file, so it must not import zod.

export const MAX_CELL_SPAN = 20;
export const MAX_PICTURES = 10;
export const MAX_MENTIONS = 30;
export const MAX_DESCRIPTION = 300;
export const MAX_READING_BASE = 40;

/** How the server names a mentioned member who has left. */
export const DELETED_MEMBER = { en: 'Deleted member', vi: 'Thành viên đã xóa' };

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
