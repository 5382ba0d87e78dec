import { z } from 'zod';
import { characters, instant, oneOf, paragraphs } from './fields.js';
import { fileView } from './files.js';
import { personView } from './profiles.js';

export const TARGET_TYPES = [
  'thread',
  'reply',
  'resource',
  'comment',
  'collection',
  'profile',
  'message',
  'job',
  'workshop',
];
const ACTIONS = ['hide', 'restore', 'dismiss', 'suspend', 'lift', 'verify', 'unverify'];

const MAX_REASON = 1000;

export const target = z.object({
  targetType: oneOf(TARGET_TYPES),
  targetId: characters({ min: 1, max: 36 }, (text) => text.trim().toLowerCase()),
});

export const reportInput = target.extend({ reason: paragraphs({ min: 1, max: MAX_REASON }) });

export const verdictInput = z.object({ reason: paragraphs({ max: MAX_REASON }).nullish() });

export const suspensionInput = verdictInput.extend({
  until: instant.refine((end) => Date.parse(end) > Date.now(), 'suspension_ends_in_past').nullish(),
  hide: z.boolean().default(false).describe('Also hides what was reported.'),
});

export const reportView = z.object({
  id: z.string(),
  reporterId: z.string().nullable(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  reason: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: z.string(),
});

/** Any kind of content, as a moderator reads it. */
const contentView = z.object({
  title: z.string().nullish(),
  text: z.string().nullish(),
  bodyHtml: z.string().nullish(),
  opening: z.string().nullable().describe('The first lines in plain text, if there are many more.'),
  parentId: z.string().nullable(),
  isFileGone: z.boolean(),
  file: fileView.extend({ url: z.string() }).nullable(),
});

/** A target's oldest open report, standing for all of them. */
export const queueItem = reportView.extend({
  author: personView.nullable(),
  authorStanding: z.enum(['active', 'suspended', 'moderator', 'deleted']),
  content: contentView.describe('The copy kept when it was reported.'),
  since: z.enum(['unchanged', 'edited', 'hidden', 'deleted']),
  reportCount: z.number(),
  reports: z
    .array(
      z.object({
        id: z.string(),
        reporter: personView.nullable(),
        reason: z.string(),
        createdAt: z.string(),
        content: contentView.nullable().describe('Given where it differs from the report before.'),
      }),
    )
    .describe('The first ten.'),
});

export const logEntry = z.object({
  id: z.string(),
  action: z.enum(ACTIONS),
  moderator: personView.nullable(),
  member: personView.nullable(),
  targetType: z.enum(TARGET_TYPES).nullable(),
  targetId: z.string().nullable(),
  parentId: z.string().nullable(),
  reason: z.string().nullable(),
  until: z.string().nullable(),
  createdAt: z.string(),
});

export const hiddenItem = logEntry.extend({ content: contentView });

export const suspensionView = z.object({
  userId: z.string(),
  member: personView.nullable(),
  reason: z.string().nullable(),
  until: z.string().nullable(),
});
