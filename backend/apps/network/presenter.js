import { DAYS_AFTER_DECLINE } from '@chalkbridge/rules/network';

const WAIT_MS = DAYS_AFTER_DECLINE * 24 * 3600 * 1000;
const STRANGERS = { connection: null, canAskFrom: null, blocked: false };

export function presentRelation([connection, declinedAt, blocked]) {
  const endOfWait = Date.parse(declinedAt) + WAIT_MS;
  const canAskFrom = endOfWait > Date.now() ? new Date(endOfWait).toISOString() : null;
  return { connection, canAskFrom, blocked };
}

export const createNetworkPresenter = ({ profiles }) => ({
  presentFound: ({ card, relation }) => ({
    ...profiles.presentCard(card),
    relation: presentRelation(relation),
  }),
  presentSuggestion: ({ card, sharedLanguages, mutualCount }) => ({
    ...profiles.presentCard(card),
    relation: STRANGERS,
    sharedLanguages,
    mutualCount: mutualCount ?? undefined,
  }),
  presentConnection: ({ card, connectionId, ...connection }) => ({
    ...connection,
    id: connectionId,
    person: profiles.presentCard(card),
  }),
  presentBlock: ({ person }) => profiles.presentPerson(person),
});
