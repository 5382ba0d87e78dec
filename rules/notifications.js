import { z } from 'zod';
import { id } from './fields.js';
import { MAX_PAGE_SIZE } from './paging.js';
import { personView } from './profiles.js';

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
