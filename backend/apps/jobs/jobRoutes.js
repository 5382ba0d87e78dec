import { byId } from '@chalkbridge/rules/fields';
import {
  alertInput,
  alertView,
  jobCard,
  jobChanges,
  jobInput,
  jobQuery,
  jobView,
  reopenInput,
} from '@chalkbridge/rules/jobs';
import { pageOf } from '@chalkbridge/rules/paging';

const ONE_JOB = { params: byId, returns: jobView };

export function jobRoutes(routes, jobs) {
  routes.get(
    '/jobs',
    { summary: 'List or search jobs', query: jobQuery, returns: pageOf(jobCard) },
    ({ member, query }) => jobs.list(member, query),
  );

  routes.post(
    '/jobs',
    { summary: 'Post a job, as an organisation', body: jobInput, status: 201, returns: jobView },
    ({ member, body }) => jobs.post(member, body),
  );

  routes.get('/jobs/:id', { summary: 'Read a job', ...ONE_JOB }, ({ member, params }) =>
    jobs.read(member, params.id),
  );

  routes.patch(
    '/jobs/:id',
    { summary: 'Edit my job', body: jobChanges, ...ONE_JOB },
    ({ member, params, body }) => jobs.edit(member, params.id, body),
  );

  routes.post('/jobs/:id/close', { summary: 'Close my job', ...ONE_JOB }, ({ member, params }) =>
    jobs.close(member, params.id),
  );

  routes.post(
    '/jobs/:id/reopen',
    {
      summary: 'Reopen my job, with a new deadline if its own has passed',
      body: reopenInput,
      ...ONE_JOB,
    },
    ({ member, params, body }) => jobs.reopen(member, params.id, body),
  );
}

export function alertRoutes(routes, alerts) {
  routes.get(
    '/job-alerts',
    { summary: 'My job alerts', returns: pageOf(alertView) },
    ({ member }) => alerts.list(member),
  );

  routes.post(
    '/job-alerts',
    { summary: 'Save filters as a job alert', body: alertInput, status: 201, returns: alertView },
    ({ member, body }) => alerts.save(member, body),
  );

  routes.delete(
    '/job-alerts/:id',
    { summary: 'Remove my job alert', params: byId },
    ({ member, params }) => alerts.remove(member, params.id),
  );
}
