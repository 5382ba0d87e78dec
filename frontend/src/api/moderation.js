import { addEndpoints, paged, post, put, remove, renewEverything } from '.';
import { renewOnNotification } from './live';

const LIST_URLS = {
  reports: '/reports',
  hidden: '/hidden',
  suspensions: '/suspensions',
  log: '/moderation-log',
};

const moderation = addEndpoints(['Moderation'], (build) => {
  // What a moderator changes may show in any list.
  const action = (query) => build.mutation({ query, onQueryStarted: renewEverything });
  return {
    sendReport: build.mutation({
      query: (report) => post('/reports', report),
      invalidatesTags: ['Moderation'],
    }),
    moderationList: build.infiniteQuery(
      paged((list) => ({ url: LIST_URLS[list] }), ['Moderation']),
    ),
    settleReport: action(({ id, verdict, ...terms }) => post(`/reports/${id}/${verdict}`, terms)),
    restoreContent: action(({ targetType, targetId }) =>
      remove(`/hidden/${targetType}/${targetId}`),
    ),
    liftSuspension: action((userId) => remove(`/suspensions/${userId}`)),
    setVerified: action(({ userId, verified }) =>
      (verified ? put : remove)(`/verifications/${userId}`),
    ),
  };
});

renewOnNotification(({ type }) => type === 'report' && ['Moderation']);

export const {
  useSendReportMutation,
  useModerationListInfiniteQuery,
  useSettleReportMutation,
  useRestoreContentMutation,
  useLiftSuspensionMutation,
  useSetVerifiedMutation,
} = moderation;
