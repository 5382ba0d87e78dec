import { LIST_TYPES, listCounter } from '@chalkbridge/rules/richText';

const LIST_STYLE = /mso-list:\s*(l\d+)\s+level(\d+)/i;
const MARKER = '[style*="mso-list" i][style*="ignore" i]';
// "1.", "a)", "(iv)" and "2" count; Word's hollow bullet is a bare letter "o".
const COUNTING = /\d|\p{L}[.)]/u;
const LETTERS = 26;

function takeMarker(paragraph) {
  const marker = paragraph.querySelector(MARKER);
  marker?.remove();
  return marker?.textContent.trim() ?? '';
}

function numberingOf(marker) {
  const sign = marker.match(/[\p{L}\d]+/gu).at(-1);
  for (let start = 1; start <= LETTERS; start += 1) {
    const type = LIST_TYPES.find((one) => listCounter(one, start) === sign);
    if (type) return { start, type };
  }
  return { start: Number(sign) || 1 };
}

const createList = (page, marker) =>
  COUNTING.test(marker)
    ? Object.assign(page.createElement('ol'), numberingOf(marker))
    : page.createElement('ul');

/** Word copies a list as plain paragraphs, each with its bullet typed out and its level in a style. */
export function rebuildWordLists(page) {
  let open = [];
  for (const paragraph of page.querySelectorAll('p[style]')) {
    const [, id, depth] = paragraph.getAttribute('style').match(LIST_STYLE) ?? [];
    if (!id || paragraph.closest('li')) continue;
    const level = Number(depth);
    const marker = takeMarker(paragraph);

    if (paragraph.previousElementSibling !== open[0]?.list) open = [];
    open = open.filter((one) => one.level < level || (one.level === level && one.id === id));
    if (open.at(-1)?.level !== level) {
      const list = createList(page, marker);
      if (open.length > 0) open.at(-1).list.lastElementChild.append(list);
      else paragraph.before(list);
      open.push({ id, level, list });
    }
    open.at(-1).list.appendChild(page.createElement('li')).append(paragraph);
  }
}
