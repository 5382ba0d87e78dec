import { z } from 'zod';
import {
  id,
  language,
  level,
  line,
  MAX_RICH_TEXT,
  oneOf,
  paragraphs,
  searchText,
  tags,
} from './fields.js';
import { fileKey } from './files.js';
import { pageOf, pageQuery } from './paging.js';
import { personView } from './profiles.js';
import { passageView } from './search.js';
import { clipView } from './voice.js';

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
export const THREAD_SELECTIONS = ['unanswered', 'following', 'mine'];

const topic = oneOf(TOPICS);

const postFields = z.object({
  bodyHtml: paragraphs({ max: MAX_RICH_TEXT })
    .optional()
    .describe(
      'A picture is <img data-picture="FILE_KEY" alt="…">, and a mention <span data-mention="USER_ID"></span>.',
    ),
  voiceKey: fileKey.nullish(),
});

const withSomethingToSay = (fields) =>
  fields.refine(({ bodyHtml, voiceKey }) => bodyHtml || voiceKey, {
    path: ['bodyHtml'],
    message: 'required',
    // Also while other fields are wrong, so that a form shows all its problems at once.
    when: ({ value }) => Boolean(value),
  });

const threadFields = z.object({
  title: line({ min: 5, max: 150 }),
  ...postFields.shape,
  language,
  tags,
  level: level.nullish(),
  topic,
});

export const threadInput = withSomethingToSay(
  threadFields.extend({
    tags: tags.default([]),
    topic: topic.default('general'),
  }),
);
export const threadChanges = threadFields.partial();
export const replyInput = withSomethingToSay(postFields);
export const replyChanges = postFields;
export const answerInput = z.object({ replyId: id.nullable() });
export const similarQuery = z.object({ title: searchText });

export const threadQuery = pageQuery.extend({
  q: searchText.optional(),
  language: language.optional(),
  level: level.optional(),
  topic: topic.optional(),
  authorId: id.optional(),
  show: oneOf(THREAD_SELECTIONS).optional().describe('`unanswered` means with no reply yet.'),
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
  upvotes: z.number(),
  hidden: z.boolean(),
  createdAt: z.string(),
});

const body = {
  bodyHtml: z.string(),
  editedAt: z.string().nullable(),
  voiceKey: z.string().nullable(),
  voice: clipView.nullable(),
  upvoted: z.boolean(),
};

export const threadCard = post.extend({
  title: z.string(),
  excerpt: z.string(),
  language: z.string(),
  level: z.string().nullable(),
  topic: z.string(),
  tags: z.array(z.string()),
  replyCount: z.number(),
  answerId: z.string().nullable(),
  solved: z.boolean(),
  hasPictures: z.boolean(),
  hasVoice: z.boolean(),
  lastActivityAt: z.string(),
  passage: passageView.nullish(),
});

export const threadView = threadCard.extend({
  ...body,
  following: z.boolean(),
  deleted: z.boolean(),
});
export const replyView = post.extend({ ...body, threadId: z.string(), isAnswer: z.boolean() });
export const replyPage = pageOf(replyView).extend({ hasEarlier: z.boolean().optional() });
export const followView = z.object({ following: z.boolean() });
export const upvoteView = z.object({ upvotes: z.number(), upvoted: z.boolean() });
