import { z } from 'zod';
import {
  calendarDate,
  country,
  flag,
  id,
  language,
  level,
  levels,
  line,
  oneOf,
  paragraphs,
  searchText,
  timeZone,
} from './fields.js';
import { pageQuery } from './paging.js';
import { CURRENCIES, PAY_PERIODS, payAmount, payProblem } from './pay.js';
import { personView } from './profiles.js';

export const MAX_JOB_ALERTS = 10;

export const jobChanges = z
  .object({
    title: line({ min: 1, max: 150 }),
    description: paragraphs({ min: 1, max: 10_000 }),
    language,
    levels,
    country,
    city: line({ max: 80 }),
    remote: z.boolean(),
    openToNewTeachers: z.boolean(),
    payMin: payAmount,
    payMax: payAmount,
    payCurrency: oneOf(CURRENCIES).nullable(),
    payPeriod: oneOf(PAY_PERIODS),
    deadline: calendarDate,
    timeZone,
  })
  .partial();

export const jobInput = jobChanges
  .required({ title: true, description: true, language: true, country: true, deadline: true })
  .superRefine((job, context) => {
    const [field, message] = payProblem(job) ?? [];
    if (field) context.addIssue({ code: 'custom', path: [field], message });
  });

export const reopenInput = z.object({ deadline: calendarDate.optional() });

const filtersWith = (onOrOff) =>
  z
    .object({
      q: searchText,
      language,
      level,
      country,
      remote: onOrOff,
      openToNewTeachers: onOrOff,
    })
    .partial();

export const jobQuery = pageQuery.extend({
  ...filtersWith(flag).shape,
  orgId: id.optional(),
  status: oneOf(['open', 'closed', 'any']).default('open'),
});

export const alertInput = filtersWith(z.boolean());

export const alertView = z.object({
  id: z.string(),
  filters: z.record(z.string(), z.string().or(z.boolean())),
  createdAt: z.string(),
});

/** Only its organisation gets `applicantCounts`, by status. */
export const jobCard = z.object({
  id: z.string(),
  orgId: z.string(),
  organisation: personView.nullable(),
  verified: z.boolean(),
  title: z.string(),
  language: z.string(),
  levels: z.array(z.string()),
  country: z.string(),
  city: z.string(),
  remote: z.boolean(),
  openToNewTeachers: z.boolean(),
  payMin: z.number().nullable(),
  payMax: z.number().nullable(),
  payCurrency: z.string().nullable(),
  payPeriod: z.string(),
  deadline: z.string(),
  status: z.enum(['open', 'closed']),
  hidden: z.boolean(),
  createdAt: z.string(),
  myApplication: z.object({ id: z.string(), status: z.string() }).nullable(),
  applicantCounts: z.record(z.string(), z.number()).nullable(),
});

export const jobView = jobCard.extend({
  description: z.string(),
  timeZone: z.string(),
  closesAt: z.string(),
  deadlinePassed: z.boolean(),
  takesApplications: z.boolean(),
  editedAt: z.string().nullable(),
});
