import { z } from 'zod';
import {
  instant,
  language,
  languages,
  line,
  oneOf,
  paragraphs,
  richText,
  searchText,
} from './fields.js';
import { pageQuery } from './paging.js';
import { isModerator, isOrganisation } from './permissions.js';
import { personView } from './profiles.js';
import { passageView } from './search.js';

export { isOver, overAt } from './timetable.js';

export const NEWS_KINDS = ['news', 'event'];
export const EVENT_PERIODS = ['upcoming', 'past'];
export const MAX_EVENT_MS = 90 * 24 * 3_600_000;

export const canWriteNews = (member) => isModerator(member) || isOrganisation(member);
export const canChangeNewsItem = (member, item) =>
  isModerator(member) || item.organiserId === member.id;

/** Published words have passed a moderator, so an organiser can then change only the times. */
export const canReword = (member, item) => isModerator(member) || item.status !== 'published';

function checkTimes({ kind, eventStart, eventEnd }, context) {
  if (kind !== 'event') return;
  const problem = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const length = Date.parse(eventEnd) - Date.parse(eventStart);
  if (!eventStart) problem('eventStart', 'required');
  else if (length <= 0) problem('eventEnd', 'event_ends_first');
  else if (length > MAX_EVENT_MS) problem('eventEnd', 'event_too_long');
}

const newsFields = z.object({
  title: line({ min: 5, max: 150 }),
  bodyHtml: richText,
  languages: languages.describe('None means that it is for everyone.'),
  eventStart: instant.nullish(),
  eventEnd: instant.nullish(),
  location: line({ max: 200 }).nullish(),
});

export const newsInput = newsFields
  .extend({ kind: oneOf(NEWS_KINDS), languages: newsFields.shape.languages.default([]) })
  .superRefine(checkTimes);
export const newsChanges = newsFields.partial();

export const publishInput = z.object({
  revision: z.int32().optional().describe('The revision that was read. A later one is refused.'),
});
export const declineInput = publishInput.extend({ reason: paragraphs({ min: 1, max: 500 }) });

const when = oneOf(EVENT_PERIODS).optional();

export const newsQuery = pageQuery.extend({
  q: searchText.optional(),
  kind: oneOf(NEWS_KINDS).optional(),
  language: language.optional(),
  when: when.describe('Gives only events, the nearest first.'),
});
export const followQuery = pageQuery.extend({
  when,
  from: instant.optional(),
  to: instant.optional(),
});

export const newsCard = z.object({
  id: z.string(),
  kind: z.enum(NEWS_KINDS),
  status: z.enum(['submitted', 'published', 'declined']),
  title: z.string(),
  excerpt: z.string(),
  languages: z.array(z.string()),
  eventStart: z.string().nullable(),
  eventEnd: z.string().nullable(),
  location: z.string().nullable(),
  organiserId: z.string().nullable(),
  organiser: personView.nullable(),
  following: z.boolean(),
  publishedAt: z.string().nullable(),
  createdAt: z.string(),
  passage: passageView.nullish(),
});

export const newsView = newsCard.extend({
  bodyHtml: z.string(),
  declineReason: z.string().nullable(),
  revision: z.number(),
  editedAt: z.string().nullable(),
});

export const followCard = newsCard.extend({ newsItemId: z.string(), userId: z.string() });
export const followView = z.object({ following: z.boolean() });
