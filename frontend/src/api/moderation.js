import { addEndpoints, paged, post, put, remove, renewEverything } from '.';

const moderation = addEndpoints(['Moderation'], (build) => {
  const list = (url) => build.infiniteQuery(paged(() => ({ url }), ['Moderation']));
  // What a moderator changes may show in any list.
  const action = (query) => build.mutation({ query, onQueryStarted: renewEverything });
  return {
    sendReport: build.mutation({
      query: (report) => post('/reports', report),
      invalidatesTags: ['Moderation'],
    }),
    openReports: list('/reports'),
    hiddenContent: list('/hidden'),
    suspensions: list('/suspensions'),
    moderationLog: list('/moderation-log'),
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

export const {
  useSendReportMutation,
  useOpenReportsInfiniteQuery,
  useHiddenContentInfiniteQuery,
  useSuspensionsInfiniteQuery,
  useModerationLogInfiniteQuery,
  useSettleReportMutation,
  useRestoreContentMutation,
  useLiftSuspensionMutation,
  useSetVerifiedMutation,
} = moderation;
