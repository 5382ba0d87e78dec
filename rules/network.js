import { z } from 'zod';
import { country, id, language, level, oneOf, searchText } from './fields.js';
import { pageQuery } from './paging.js';
import { personCard } from './profiles.js';

export const DAYS_AFTER_DECLINE = 30;

const STATUSES = ['pending', 'accepted', 'declined'];
export const DIRECTIONS = ['incoming', 'outgoing'];

export const connectionInput = z.object({ addresseeId: id });

export const connectionQuery = pageQuery.extend({
  status: oneOf(STATUSES).optional().describe('Without it: pending and accepted.'),
  direction: oneOf(DIRECTIONS).optional(),
  q: searchText.optional(),
});

export const peopleQuery = pageQuery.extend({
  q: searchText.optional().describe('Words of a name or of an expertise, in any order.'),
  language: language.optional(),
  level: level.optional(),
  country: country.optional(),
});

const connection = z.object({
  id: z.string(),
  status: z.enum(STATUSES),
  direction: z.enum(DIRECTIONS),
});

export const connectionView = connection.extend({
  requesterId: z.string(),
  addresseeId: z.string(),
  createdAt: z.string(),
  declinedAt: z.string().nullable(),
});
export const connectionCard = connectionView.extend({ person: personCard });

/** Where the viewer stands with a member. `blocked` is the viewer's own block, never the other's. */
export const relationView = z.object({
  connection: connection.nullable(),
  canAskFrom: z.string().nullable(),
  blocked: z.boolean(),
});

export function standingOf({ connection, canAskFrom, blocked }) {
  if (blocked) return 'blocked';
  if (connection) return connection.status === 'accepted' ? 'connected' : connection.direction;
  return canAskFrom ? 'waiting' : 'stranger';
}

export const foundPerson = personCard.extend({ relation: relationView });

export const suggestionView = foundPerson.extend({
  sharedLanguages: z.array(z.string()),
  mutualCount: z.number().optional(),
});

export const networkSummary = z.object({ connectionCount: z.number(), incomingCount: z.number() });
