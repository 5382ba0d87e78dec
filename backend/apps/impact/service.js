import { IMPACT_MONTHS, MEASURES } from '@chalkbridge/rules/impact';
import { dayIn, endOfDay } from '../../platform/days.js';
import { findPreferences } from '../identity/index.js';
import { countByPeriod } from './queries.js';

function recentMonths(timeZone) {
  const [year, current] = dayIn(timeZone, Date.now()).split('-').map(Number);
  return Array.from({ length: IMPACT_MONTHS }, (_, index) => {
    const day = (date) => dayIn('UTC', Date.UTC(year, current - IMPACT_MONTHS + index, date));
    return { month: day(1).slice(0, 7), start: endOfDay(day(0), timeZone) };
  });
}

function tally(rows) {
  const counts = Object.fromEntries(MEASURES.map((measure) => [measure, 0]));
  for (const { measure, count } of rows) counts[measure] += count;
  return counts;
}

/** Domains declare `impactMeasures`. Each is `(memberId) => sql`, whose rows give a `count` of events `at` a time. */
export const createImpactService = ({ db, declared }) => ({
  async read(member) {
    const months = recentMonths((await findPreferences(db, member)).timeZone);
    const starts = months.map(({ start }) => start);
    const rows = await countByPeriod(db, declared('impactMeasures'), member.id, starts);
    return {
      totals: tally(rows),
      months: months.map(({ month }, index) => ({
        month,
        ...tally(rows.filter(({ period }) => period === index)),
      })),
    };
  },
});
