import { byId } from '@chalkbridge/rules/fields';
import {
  hiddenItem,
  logEntry,
  queueItem,
  reportInput,
  reportView,
  suspensionInput,
  suspensionView,
  target,
  verdictInput,
} from '@chalkbridge/rules/moderation';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';

const access = 'moderator';
const listOf = (item, summary) => ({ summary, access, query: pageQuery, returns: pageOf(item) });

const VERDICTS = {
  hide: { summary: 'Hide what was reported, and settle its reports', body: verdictInput },
  dismiss: { summary: 'Dismiss every open report of this target', body: verdictInput },
  suspend: { summary: 'Suspend the author, and settle the reports', body: suspensionInput },
};

export function reportRoutes(routes, reports) {
  routes.post(
    '/reports',
    {
      summary: 'Report something',
      body: reportInput,
      status: 201,
      returns: reportView,
      reread: reports.readOwn,
    },
    ({ member, body }) => reports.send(member, body),
  );

  routes.get(
    '/reports',
    listOf(queueItem, 'Open reports, oldest first, one item for each target'),
    ({ query }) => reports.listOpen(query),
  );

  for (const [verdict, contract] of Object.entries(VERDICTS)) {
    routes.post(
      `/reports/:id/${verdict}`,
      { ...contract, access, params: byId, returns: reportView },
      ({ member, params, body }) => reports[verdict](member, params.id, body),
    );
  }
}

export function measureRoutes(routes, { content, members, log }) {
  routes.get('/hidden', listOf(hiddenItem, 'What is hidden, latest first'), ({ query }) =>
    content.listHidden(query),
  );

  routes.delete(
    '/hidden/:targetType/:targetId',
    { summary: 'Restore what was hidden', access, params: target },
    ({ member, params }) => content.restore(member, params),
  );

  routes.get('/suspensions', listOf(suspensionView, 'Who is suspended'), ({ query }) =>
    members.listSuspended(query),
  );

  routes.delete(
    '/suspensions/:id',
    { summary: "Lift a member's suspension", access, params: byId },
    ({ member, params }) => members.lift(member, params.id),
  );

  routes.put(
    '/verifications/:id',
    { summary: 'Mark an organisation as verified', access, params: byId },
    ({ member, params }) => members.setVerified(member, params.id, true),
  );

  routes.delete(
    '/verifications/:id',
    { summary: "Remove an organisation's verified mark", access, params: byId },
    ({ member, params }) => members.setVerified(member, params.id, false),
  );

  routes.get('/moderation-log', listOf(logEntry, 'Who did what, latest first'), ({ query }) =>
    log.list(query),
  );
}
