import {
  applicantQuery,
  applicationCard,
  applicationChanges,
  applicationInput,
  applicationQuery,
  applicationView,
  lastResumeView,
  reviewInput,
  reviewResult,
} from '@chalkbridge/rules/applications';
import { byId } from '@chalkbridge/rules/fields';
import { pageOf } from '@chalkbridge/rules/paging';
import { sendAttachment } from '../../platform/http/attachment.js';

const ONE = { params: byId, returns: applicationView };
const LIST = { query: applicationQuery, returns: pageOf(applicationCard) };

export function applicationRoutes(routes, applications) {
  routes.post(
    '/jobs/:id/applications',
    {
      summary: 'Apply for a job',
      body: applicationInput,
      status: 201,
      ...ONE,
      reread: applications.read,
    },
    ({ member, params, body }) => applications.apply(member, params.id, body),
  );

  routes.get(
    '/jobs/:id/applications',
    { summary: 'The applicants for my job', params: byId, ...LIST, query: applicantQuery },
    ({ member, params, query }) => applications.listForJob(member, params.id, query),
  );

  routes.patch(
    '/jobs/:id/applications',
    {
      summary: 'Give several applicants one status, passing over any who withdrew',
      params: byId,
      body: reviewInput,
      returns: reviewResult,
    },
    ({ member, params, body }) => applications.changeSeveral(member, params.id, body),
  );

  routes.get(
    '/jobs/:id/applications.csv',
    { summary: 'The applicants for my job, as a spreadsheet', params: byId, produces: 'text/csv' },
    async ({ member, params, response }) => {
      const { title, csv } = await applications.exportForJob(member, params.id);
      sendAttachment(response, { fileName: `${title}.csv`, mimeType: 'text/csv', content: csv });
    },
  );

  routes.get(
    '/applications',
    { summary: 'The applications that I sent, or that my organisation received', ...LIST },
    ({ member, query }) => applications.listMine(member, query),
  );

  routes.get(
    '/applications/last-resume',
    { summary: 'The resume that I sent last', returns: lastResumeView },
    ({ member }) => applications.lastResume(member),
  );

  routes.get(
    '/applications/:id',
    { summary: 'Read an application', ...ONE },
    ({ member, params }) => applications.read(member, params.id),
  );

  routes.patch(
    '/applications/:id',
    {
      summary: 'Set a status or private note; as the applicant, withdraw or replace the resume',
      body: applicationChanges,
      ...ONE,
    },
    ({ member, params, body }) => applications.change(member, params.id, body),
  );

  routes.post(
    '/applications/:id/view',
    { summary: 'Mark an application as viewed, if it is still new', ...ONE },
    ({ member, params }) => applications.markViewed(member, params.id),
  );
}
