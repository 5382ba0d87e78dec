import { itemsOf } from '../utils/pages';
import { addEndpoints, api, paged, post, put, remove, renewEverything } from '.';
import { renewOn } from './live';

const RELATIONS = ['People', 'Matches', 'Connections', 'Profile'];

/**
 * Shows the answer at once wherever that member appears. Suggestions are changed only in this way,
 * so that the list does not reshuffle under the thumb after each request.
 */
async function showConnection({ userId }, { dispatch, getState, queryFulfilled }) {
  const answer = await queryFulfilled.catch(() => undefined);
  if (!answer) return;
  const connection = ['pending', 'accepted'].includes(answer.data?.status) ? answer.data : null;
  const shown = api.util.selectInvalidatedBy(getState(), ['People', 'Suggestions', 'Profile']);
  for (const { endpointName, originalArgs } of shown) {
    const change = api.util.updateQueryData(endpointName, originalArgs, (data) => {
      const people = data.pages ? itemsOf(data) : [data];
      const person = people.find((one) => one.userId === userId);
      if (person) person.relation.connection = connection;
    });
    dispatch(change);
  }
}

const changing = (query) => ({ query, onQueryStarted: showConnection, invalidatesTags: RELATIONS });

export const {
  usePeopleInfiniteQuery,
  useSuggestionsInfiniteQuery,
  useConnectionsInfiniteQuery,
  useNetworkSummaryQuery,
  useBlocksInfiniteQuery,
  useAskToConnectMutation,
  useAnswerRequestMutation,
  useEndConnectionMutation,
  useSetBlockedMutation,
} = addEndpoints([...RELATIONS, 'Suggestions'], (build) => ({
  people: build.infiniteQuery(paged((params) => ({ url: '/profiles', params }), ['People'])),
  suggestions: build.infiniteQuery(
    paged(() => ({ url: '/connections/suggestions' }), ['Suggestions']),
  ),
  connections: build.infiniteQuery(
    paged((params) => ({ url: '/connections', params }), ['Connections']),
  ),
  networkSummary: build.query({
    query: () => '/connections/summary',
    providesTags: ['Connections'],
  }),
  blocks: build.infiniteQuery(paged(() => ({ url: '/blocks' }), ['Connections'])),

  askToConnect: build.mutation(
    changing(({ userId }) => post('/connections', { addresseeId: userId })),
  ),
  answerRequest: build.mutation(changing(({ id, answer }) => post(`/connections/${id}/${answer}`))),
  endConnection: build.mutation(changing(({ id }) => remove(`/connections/${id}`))),
  setBlocked: build.mutation({
    query: ({ userId, blocked }) => (blocked ? put : remove)(`/blocks/${userId}`),
    onQueryStarted: renewEverything,
  }),
}));

renewOn(['network:changed'], RELATIONS);
