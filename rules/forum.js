import { z } from 'zod';
import { id, language, level, line, oneOf, richText, searchText, tags } from './fields.js';
import { pageOf, pageQuery } from './paging.js';
import { personView } from './profiles.js';
import { passageView } from './search.js';

export const TOPICS = [
  'methods',
  'classroom',
  'assessment',
  'exams',
  'materials',
  'technology',
  'career',
  'general',
];
export const THREAD_SORTS = ['newest', 'active'];

const topic = oneOf(TOPICS);

const threadFields = z.object({
  title: line({ min: 5, max: 150 }),
  bodyHtml: richText,
  language,
  tags,
  level: level.nullish(),
  topic,
});

export const threadInput = threadFields.extend({
  tags: tags.default([]),
  topic: topic.default('general'),
});
export const threadChanges = threadFields.partial();
export const replyInput = z.object({ bodyHtml: richText });

export const threadQuery = pageQuery.extend({
  q: searchText.optional(),
  language: language.optional(),
  level: level.optional(),
  topic: topic.optional(),
  authorId: id.optional(),
  // Without keywords, relevance is newest first.
  sort: oneOf(['relevance', ...THREAD_SORTS]).default('relevance'),
});

export const replyQuery = pageQuery.extend({
  until: id.optional().describe('Without a cursor, gives the page that ends with this reply.'),
});

const post = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  author: personView.nullable(),
  hidden: z.boolean(),
  createdAt: z.string(),
});

const body = { bodyHtml: z.string(), editedAt: z.string().nullable() };

export const threadCard = post.extend({
  title: z.string(),
  excerpt: z.string(),
  language: z.string(),
  level: z.string().nullable(),
  topic: z.string(),
  tags: z.array(z.string()),
  replyCount: z.number(),
  upvotes: z.number(),
  lastActivityAt: z.string(),
  passage: passageView.nullish(),
});

export const threadView = threadCard.extend({
  ...body,
  upvoted: z.boolean(),
  deleted: z.boolean(),
});
export const replyView = post.extend({ ...body, threadId: z.string() });
export const replyPage = pageOf(replyView).extend({ hasEarlier: z.boolean().optional() });
export const upvoteView = z.object({ upvotes: z.number(), upvoted: z.boolean() });
