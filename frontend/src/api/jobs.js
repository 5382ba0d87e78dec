import { addEndpoints, paged, patch, post, remove } from '.';
import { renewOnNotification } from './live';

const JOBS = ['Jobs'];
const APPLICATIONS = ['Applications'];
const ALERTS = ['JobAlerts'];
// A job shows the state of its applications, and an application its job's title.
const BOTH = [...JOBS, ...APPLICATIONS];

const jobPath = (id) => `/jobs/${encodeURIComponent(id)}`;
const applicationPath = (id) => `/applications/${encodeURIComponent(id)}`;

export const {
  useJobsInfiniteQuery,
  useJobQuery,
  usePostJobMutation,
  useEditJobMutation,
  useCloseJobMutation,
  useReopenJobMutation,
  useMyApplicationsInfiniteQuery,
  useApplicantsInfiniteQuery,
  useApplicationQuery,
  useLazyApplicationQuery,
  useLastResumeQuery,
  useApplyMutation,
  useChangeApplicationMutation,
  useMarkViewedMutation,
  useReviewSeveralMutation,
  useJobAlertsInfiniteQuery,
  useSaveJobAlertMutation,
  useRemoveJobAlertMutation,
} = addEndpoints([...BOTH, ...ALERTS], (build) => {
  const write = (query, invalidatesTags = BOTH) => build.mutation({ query, invalidatesTags });
  return {
    jobs: build.infiniteQuery(paged((params) => ({ url: '/jobs', params }), JOBS)),
    job: build.query({ query: jobPath, providesTags: JOBS }),
    postJob: write((job) => post('/jobs', job), JOBS),
    editJob: write(({ id, ...changes }) => patch(jobPath(id), changes)),
    closeJob: write((id) => post(`${jobPath(id)}/close`), JOBS),
    reopenJob: write(({ id, ...changes }) => post(`${jobPath(id)}/reopen`, changes), JOBS),

    myApplications: build.infiniteQuery(paged(() => ({ url: '/applications' }), APPLICATIONS)),
    applicants: build.infiniteQuery(
      paged(
        ({ jobId, ...params }) => ({ url: `${jobPath(jobId)}/applications`, params }),
        APPLICATIONS,
      ),
    ),
    application: build.query({ query: applicationPath, providesTags: APPLICATIONS }),
    lastResume: build.query({
      query: () => '/applications/last-resume',
      providesTags: APPLICATIONS,
    }),
    apply: write(({ jobId, ...application }) =>
      post(`${jobPath(jobId)}/applications`, application),
    ),
    changeApplication: write(({ id, ...changes }) => patch(applicationPath(id), changes)),
    markViewed: write((id) => post(`${applicationPath(id)}/view`)),
    reviewSeveral: write(({ jobId, ...review }) => patch(`${jobPath(jobId)}/applications`, review)),

    jobAlerts: build.infiniteQuery(paged(() => ({ url: '/job-alerts' }), ALERTS)),
    saveJobAlert: write((filters) => post('/job-alerts', filters), ALERTS),
    removeJobAlert: write((id) => remove(`/job-alerts/${id}`), ALERTS),
  };
});

renewOnNotification(({ type }) => /^(application|job|employer)/.test(type) && BOTH);
