import { z } from 'zod';
import { id, instant, language, languages, line, oneOf, paragraphs, searchText } from './fields.js';
import { pageQuery } from './paging.js';
import { personView } from './profiles.js';
import { LOCALES } from './vocabulary.js';

export { hasStarted, statusNow } from './timetable.js';

export const WORKSHOP_LISTS = ['upcoming', 'past', 'mine'];
export const REMINDER_MINUTES = [24 * 60, 15];
const MAX_CAPACITY = 10_000;
const MAX_DURATION_MIN = 24 * 60;

const BARE_ADDRESS = /^[\w-]+(\.[\w-]+)+(\/|$)/;
const WEB_ADDRESS = /^https?:\/\/[^\s\p{Cc}/\\][^\s\p{Cc}]*$/u;

// People paste "meet.google.com/abc", and a phone's keyboard makes "Https://" of a typed one.
const withScheme = (link) =>
  BARE_ADDRESS.test(link)
    ? `https://${link}`
    : link.replace(/^https?:/i, (scheme) => scheme.toLowerCase());

const joinUrl = line({ min: 1, max: 2000 })
  .overwrite(withScheme)
  .refine((link) => WEB_ADDRESS.test(link) && z.url().safeParse(link).success, 'bad_join_link');

const workshopFields = z.object({
  title: line({ min: 1, max: 150 }),
  description: paragraphs({ max: 5000 }),
  startsAt: instant,
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  capacity: z.int().min(1).max(MAX_CAPACITY),
  joinUrl,
  languages,
});

export const workshopInput = workshopFields.extend({
  description: workshopFields.shape.description.default(''),
  languages: languages.default([]),
});
export const workshopChanges = workshopFields.extend({ status: oneOf(['cancelled']) }).partial();

export const workshopQuery = pageQuery.extend({
  when: oneOf(WORKSHOP_LISTS).default('upcoming'),
  q: searchText.optional(),
  language: language.optional(),
  hostId: id.optional(),
  from: instant.optional(),
  to: instant.optional(),
});

const memberIds = z.array(id).max(MAX_CAPACITY).default([]);
export const attendanceInput = z.object({
  everyone: z.boolean().default(false).describe('Marks all who are not listed as absent.'),
  attended: memberIds,
  absent: memberIds,
});

export const certificateQuery = z.object({ locale: oneOf(LOCALES).optional() });
// A mistyped code gets the page that says so, not a refusal in JSON.
export const byCertificateCode = z.object({ code: z.guid().catch('') });

export const workshopCard = z.object({
  id: z.string(),
  hostId: z.string().nullable(),
  host: personView.nullable(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
  registeredCount: z.number(),
  waitingCount: z.number(),
  seatsLeft: z.number(),
  languages: z.array(z.string()),
  status: z.enum(['scheduled', 'cancelled', 'finished']),
  hidden: z.boolean(),
  registered: z.boolean(),
  attended: z.boolean(),
  waitlistPosition: z.number().nullable(),
});

export const workshopView = workshopCard.extend({
  description: z.string(),
  joinUrl: z.string().optional().describe('Only for the host and registered members.'),
  attendedCount: z.number().nullable().describe('Only for the host.'),
  takesNewcomers: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});

export const registrationView = z.object({
  workshopId: z.string(),
  userId: z.string(),
  person: personView.nullable(),
  attended: z.boolean(),
  createdAt: z.string(),
});

export const asHours = (minutes) => Math.round((minutes / 60) * 100) / 100;
