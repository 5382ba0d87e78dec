import { z } from 'zod';

export const IMPACT_MONTHS = 6;

const counts = z.object({ downloads: z.number(), ratings: z.number(), bestAnswers: z.number() });

export const MEASURES = Object.keys(counts.shape);

/** `totals` are for all time. A `month` is `YYYY-MM`, and the current one comes last. */
export const impactView = z.object({
  totals: counts,
  months: z.array(counts.extend({ month: z.string() })),
});
