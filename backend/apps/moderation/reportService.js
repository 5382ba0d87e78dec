import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { moderatorsBut } from '../identity/index.js';
import { lockTarget } from './contentQueries.js';
import * as queries from './reportQueries.js';

const targetOf = ({ targetType, targetId }) => ({ targetType, targetId });
const entryFor = (report) => ({
  ...targetOf(report),
  parentId: report.parentId,
  memberId: report.authorId,
});

export function createReportService(context, presenter, { content, members, log }) {
  const { db, notifications, declared } = context;

  async function send(member, input) {
    const { authorId, copy } = await content.readAs(member, input);
    return db.transaction(async (tx) => {
      const reporterId = member.id;
      const report = await queries.saveReport(tx, { ...input, reporterId, authorId, copy });
      // It points to the target's first report, so that twenty reports of one post ring once.
      await notifications.notifyAll(moderatorsBut(reporterId), {
        type: 'report',
        refId: report.firstId,
      });
      return report;
    });
  }

  async function readOwn(member, reportId) {
    const report = await queries.findReport(db, reportId);
    return found(report?.reporterId === member.id && report);
  }

  const listOpen = async (query) =>
    mapPage(await queries.pageQueue(db, declared('contentKinds'), query), presenter.presentQueued);

  /** `act(report, isSettledNow)` also runs for an actioned report: a suspension may follow a hiding. */
  async function settle(reportId, status, act) {
    const report = found(await queries.findReport(db, reportId));
    return db.transaction(async (tx) => {
      await lockTarget(tx, report);
      const ids = (await queries.settleReports(tx, report, status)).map(({ id }) => id);
      await act(report, ids.includes(report.id));
      await notifications.settle({ type: 'report', refId: ids });
      await queries.dropReportsOfDeletedMembers(tx, ids);
      return { ...report, status };
    });
  }

  const hide = (moderator, reportId, { reason }) =>
    settle(reportId, 'actioned', (report) => content.hide(moderator, targetOf(report), reason));

  const dismiss = (moderator, reportId, { reason }) =>
    settle(reportId, 'dismissed', (report, isSettledNow) => {
      if (!isSettledNow) throw new Refusal('report_settled');
      return log.record(moderator, 'dismiss', { ...entryFor(report), reason });
    });

  const suspend = (moderator, reportId, { reason, until, hide: alsoHide }) =>
    settle(reportId, 'actioned', async (report) => {
      await members.suspend(moderator, { ...entryFor(report), reason, until });
      if (alsoHide) await content.hide(moderator, targetOf(report), reason);
    });

  return { send, readOwn, listOpen, hide, dismiss, suspend };
}
