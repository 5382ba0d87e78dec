import { z } from 'zod';
import { flag, id, line, oneOf } from './fields.js';
import { MAX_PAGE_SIZE, pageQuery } from './paging.js';
import { canApplyForJobs, isModerator, isOrganisation } from './permissions.js';
import { personView } from './profiles.js';

const everyone = () => true;

/** What a member can switch off, in the order of Settings, and to whom each is offered. */
export const NOTIFICATION_TOGGLES = {
  replies: everyone,
  mentions: everyone,
  followedThreads: everyone,
  connections: everyone,
  messages: everyone,
  workshops: everyone,
  applications: (member) => canApplyForJobs(member) || isOrganisation(member),
  jobAlerts: (member) => !isOrganisation(member),
  resourceComments: everyone,
  events: everyone,
  moderation: isModerator,
};

/** `mail` says whether what cannot wait is also mailed. */
export const notificationSettings = z.object({
  toggles: z.partialRecord(z.enum(Object.keys(NOTIFICATION_TOGGLES)), z.boolean()),
  mail: z.boolean(),
});
export const notificationSettingsChanges = notificationSettings.partial();

export const deviceInput = z.object({
  pushToken: line({ min: 1, max: 512 }),
  platform: oneOf(['ios', 'android', 'web']),
});

export const notificationQuery = pageQuery.extend({
  unread: flag.optional().describe('Leaves out those that are read.'),
});

/** Without `ids`, everything is marked as read. */
export const markReadInput = z.object({ ids: z.array(id).max(MAX_PAGE_SIZE).optional() });

export const notificationView = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.string(),
  refId: z.string(),
  actor: personView.nullable(),
  subject: z.record(z.string(), z.unknown()),
  read: z.boolean(),
  createdAt: z.string(),
});

export const unreadView = z.object({ unreadCount: z.number() });
