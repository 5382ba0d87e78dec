import { byId } from '@chalkbridge/rules/fields';
import {
  connectionCard,
  connectionInput,
  connectionQuery,
  connectionView,
  foundPerson,
  networkSummary,
  peopleQuery,
  suggestionView,
} from '@chalkbridge/rules/network';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';
import { byUserId, personView } from '@chalkbridge/rules/profiles';

const REQUESTS = { code: 'too_many_connection_requests', times: 100, seconds: 24 * 3600 };

export function directoryRoutes(routes, directory) {
  routes.get(
    '/profiles',
    { summary: 'Find people', query: peopleQuery, returns: pageOf(foundPerson) },
    ({ member, query }) => directory.findPeople(member, query),
  );

  routes.get(
    '/connections',
    {
      summary: 'My connections and requests',
      query: connectionQuery,
      returns: pageOf(connectionCard),
    },
    ({ member, query }) => directory.listConnections(member, query),
  );

  routes.get(
    '/connections/suggestions',
    { summary: 'Up to 20 colleagues I may want to know', returns: pageOf(suggestionView) },
    ({ member }) => directory.suggest(member),
  );

  routes.get(
    '/connections/summary',
    {
      summary: 'Count my connections and up to 100 requests that wait for me',
      returns: networkSummary,
    },
    ({ member }) => directory.summarise(member),
  );

  routes.get(
    '/blocks',
    { summary: 'The members I have blocked', query: pageQuery, returns: pageOf(personView) },
    ({ member, query }) => directory.listBlocks(member, query),
  );
}

export function pairRoutes(routes, pairs) {
  routes.post(
    '/connections',
    {
      summary: 'Ask to connect. If they have already asked me, we are connected',
      body: connectionInput,
      status: 201,
      returns: connectionView,
      rateLimit: REQUESTS,
    },
    ({ member, body }) => pairs.ask(member, body.addresseeId),
  );

  routes.post(
    '/connections/:id/accept',
    { summary: 'Accept a request', params: byId, returns: connectionView },
    ({ member, params }) => pairs.accept(member, params.id),
  );

  routes.post(
    '/connections/:id/decline',
    { summary: 'Decline a request', params: byId, returns: connectionView },
    ({ member, params }) => pairs.decline(member, params.id),
  );

  routes.delete(
    '/connections/:id',
    { summary: 'Withdraw a request, or remove a connection', params: byId },
    ({ member, params }) => pairs.remove(member, params.id),
  );

  routes.put(
    '/blocks/:userId',
    { summary: 'Block a member', params: byUserId },
    ({ member, params }) => pairs.block(member, params.userId),
  );

  routes.delete(
    '/blocks/:userId',
    { summary: 'Unblock a member', params: byUserId },
    ({ member, params }) => pairs.unblock(member, params.userId),
  );
}
