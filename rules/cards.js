import { z } from 'zod';
import { id, oneOf } from './fields.js';
import { MAX_PAGE_SIZE } from './paging.js';

export const CARD_KINDS = ['resource', 'thread', 'job', 'workshop'];

const kind = oneOf(CARD_KINDS);

/** All that a message stores of a card. */
export const cardReference = z.object({ kind, id });

export const cardKey = (card) => `${card.kind}-${card.id}`;

function parseKey(key) {
  const [name, ...rest] = key.split('-');
  return { kind: name, id: rest.join('-') };
}

/** `keys` is a list such as `resource-12,job-3`. */
export const cardsQuery = z.object({
  keys: z
    .string()
    .transform((keys) => keys.split(',').map(parseKey))
    .pipe(z.array(cardReference).max(MAX_PAGE_SIZE)),
});

export const cardView = z.object({
  kind,
  id: z.string(),
  title: z.string(),
  authorName: z.string().nullable(),
  hidden: z.boolean(),
  facts: z
    .object({
      language: z.string(),
      type: z.string(),
      replyCount: z.number(),
      deadline: z.string(),
      closed: z.boolean(),
      startsAt: z.string(),
      cancelled: z.boolean(),
    })
    .partial(),
});
