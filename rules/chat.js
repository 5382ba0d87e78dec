import { z } from 'zod';
import { cardReference } from './cards.js';
import { id, paragraphs, searchText } from './fields.js';
import { confirmedFile, fileKey } from './files.js';
import { pageQuery } from './paging.js';
import { personView } from './profiles.js';

export const MESSAGES_A_MINUTE = 300;

const seq = z.int32().min(0);
const seqInQuery = z.coerce.number().pipe(seq).optional();

export const messageId = z.guid().toLowerCase();
export const messageText = paragraphs({ max: 4000 });
export const inConversation = z.object({ conversationId: id });

export const messageInput = inConversation
  .extend({
    uuid: messageId,
    text: messageText.nullish().transform((text) => text ?? ''),
    attachmentKey: fileKey.nullish(),
    card: cardReference.nullish(),
  })
  .refine(({ text, attachmentKey, card }) => text || attachmentKey || card, {
    error: 'required',
    path: ['text'],
  });

/** Without `seq`, everything received so far is read. */
export const readInput = inConversation.extend({ seq: seq.optional() });

export const conversationQuery = pageQuery.extend({
  q: searchText.optional().describe("Words of the other member's name, in any order."),
});

/** With `after` the oldest come first, and otherwise the newest. */
export const messagesQuery = pageQuery.extend({ after: seqInQuery, before: seqInQuery });

export const messageView = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  text: z.string(),
  attachmentKey: z.string().nullable(),
  attachmentUrl: z.string().nullable(),
  attachment: confirmedFile.omit({ fileKey: true, url: true }).nullable(),
  card: cardReference.nullable(),
  hidden: z.boolean(),
  sentAt: z.string(),
  deliveredAt: z.string().nullable(),
  readAt: z.string().nullable(),
});

/**
 * The viewer's own messages are delivered up to `deliveredSeq` and read up to `readSeq`.
 * `revision` rises when past messages are hidden, restored or deleted, which outdates any copy.
 */
export const conversationView = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  partner: personView.nullable(),
  context: z.enum(['connection', 'job']),
  applicationId: z.string().nullable(),
  title: z.string().nullable(),
  locked: z.boolean(),
  unreadCount: z.number(),
  lastMessageAt: z.string().nullable(),
  lastMessage: messageView
    .pick({ senderId: true, text: true, attachment: true, card: true })
    .nullable(),
  lastSeq: z.number(),
  revision: z.number(),
  deliveredSeq: z.number().optional(),
  readSeq: z.number().optional(),
});
