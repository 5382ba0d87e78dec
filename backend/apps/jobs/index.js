import { jobCard } from '@chalkbridge/rules/jobs';
import { createAlertService } from './alertService.js';
import { hasAppliedTo, isResumeShared } from './applicationQueries.js';
import { applicationRoutes } from './applicationRoutes.js';
import { createApplicationService } from './applicationService.js';
import { cardKinds } from './cardKinds.js';
import { contentKinds } from './contentKinds.js';
import { alertRoutes, jobRoutes } from './jobRoutes.js';
import { createJobService } from './jobService.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createJobsPresenter } from './presenter.js';

export function createJobs(context) {
  const { db, routes } = context;
  const presenter = createJobsPresenter(context);
  const { closeAtDeadline, ...posts } = createJobService(context, presenter);
  const { announce, ...alerts } = createAlertService(context);
  const applications = createApplicationService(context, presenter);
  jobRoutes(routes, posts);
  alertRoutes(routes, alerts);
  applicationRoutes(routes, applications);
  return {
    service: { posts, applications, alerts },
    tasks: { closeJob: closeAtDeadline, announceJob: announce },
    fileGrants: { application: (id, fileKey) => isResumeShared(db, id, fileKey) },
    profileOpeners: { application: hasAppliedTo },
    searchKinds: { jobs: { card: jobCard, page: posts.list } },
    contentKinds: contentKinds(context, posts),
    memberData: memberData(context),
    notificationKinds,
    cardKinds,
  };
}
