import AxeBuilder from '@axe-core/playwright';
import { areas } from '../../../frontend/src/locales/areas.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const STRING_GROUPS = areas.flatMap((area) => Object.keys(area.en));
const RAW_STRING = new RegExp(
  String.raw`(?<![\w@/.-])(${STRING_GROUPS.join('|')})\.\w[\w.]*|\{\{\w+|\b(undefined|NaN)\b`,
  'g',
);

/** Left to itself, axe would send and compile its megabyte of script twice for each screen. */
async function axeSourceFor(page) {
  const hasAxe = (frame) => frame.evaluate(() => 'axe' in window).catch(() => false);
  const isLoaded = (await Promise.all(page.frames().map(hasAxe))).every(Boolean);
  return isLoaded ? '/* Loaded already. */' : undefined;
}

async function accessFaults(page) {
  // The legacy mode runs in the page itself, where the other opens a new tab for each run.
  const axe = new AxeBuilder({ page, axeSource: await axeSourceFor(page) }).setLegacyMode();
  const { violations } = await axe
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

function wordsOnScreen() {
  const labelled = [...document.querySelectorAll('[aria-label], [placeholder]')];
  const labels = labelled.flatMap(({ ariaLabel, placeholder }) => [ariaLabel, placeholder]);
  return [document.title, document.body.innerText, ...labels].join('\n');
}

/** What reaches past the screen's sides, unless it is in a strip that is meant to scroll. */
function partsPastTheEdge() {
  const isInStrip = (part) =>
    Boolean(part) && (getComputedStyle(part).overflowX === 'auto' || isInStrip(part.parentElement));
  return [...document.body.querySelectorAll(':not(span)')]
    .filter((part) => {
      const { left, right, height } = part.getBoundingClientRect();
      return height > 0 && (left < -1 || right > innerWidth + 1) && !isInStrip(part);
    })
    .map((part) => part.textContent.slice(0, 60) || part.tagName);
}

export async function faultsOn(page) {
  const rawStrings = (await page.evaluate(wordsOnScreen)).match(RAW_STRING) ?? [];
  return [
    ...(await accessFaults(page)),
    ...rawStrings.map((key) => `raw string: ${key}`),
    ...(await page.evaluate(partsPastTheEdge)).map((words) => `past the edge: ${words}`),
  ];
}
