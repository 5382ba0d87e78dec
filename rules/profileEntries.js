import { z } from 'zod';
import { calendarDate, line } from './fields.js';

export const MAX_ENTRIES = 30;
const EARLIEST_YEAR = 1940;

const title = line({ min: 1, max: 150 });

const year = z.preprocess(
  (typed) => (typeof typed === 'string' && typed ? Number(typed.normalize('NFKC')) : typed),
  z
    .int()
    // Next year has already begun somewhere on 31 December.
    .refine((value) => value >= EARLIEST_YEAR && value <= new Date().getFullYear() + 1, 'bad_year'),
);

const entry = z.object({ id: z.string(), userId: z.string() });

/** The two lists on a profile, and the account types that show each. */
export const ENTRY_LISTS = {
  experiences: {
    accountTypes: ['teacher'],
    input: z
      .object({
        position: title,
        institution: title,
        startDate: calendarDate,
        endDate: calendarDate.nullable().default(null),
      })
      .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
        path: ['endDate'],
        message: 'ends_before_it_starts',
      }),
    view: entry.extend({
      position: z.string(),
      institution: z.string(),
      startDate: z.string(),
      endDate: z.string().nullable(),
    }),
  },
  certifications: {
    accountTypes: ['teacher', 'student'],
    input: z.object({ name: title, issuer: title, year }),
    view: entry.extend({ name: z.string(), issuer: z.string(), year: z.number() }),
  },
};

export const hasEntryList = (profile, list) =>
  ENTRY_LISTS[list].accountTypes.includes(profile.accountType);
