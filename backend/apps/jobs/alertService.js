import { MAX_JOB_ALERTS } from '@chalkbridge/rules/jobs';
import { onlyPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { lockMember } from '../identity/index.js';
import * as queries from './alertQueries.js';
import { markAnnounced } from './jobQueries.js';

export function createAlertService({ db, search, notifications }) {
  const list = async (member) => onlyPage(await queries.listAlerts(db, member.id));

  const save = (member, filters) =>
    db.transaction(async (tx) => {
      found(await lockMember(tx, member));
      const alert = await queries.upsertAlert(tx, member.id, {
        ...filters,
        q: filters.q || undefined,
      });
      const alerts = await queries.listAlerts(tx, member.id);
      if (alerts.length > MAX_JOB_ALERTS) throw new Refusal('too_many_alerts');
      return alert;
    });

  const remove = async (member, id) => found(await queries.deleteAlert(db, member.id, id));

  async function findMatching(job) {
    const watchers = await queries.findWatchers(db, job);
    // Asking the search itself makes an alert match exactly what the board would have found.
    const finding = await search.whichFind(
      'job',
      job.id,
      watchers.flatMap(({ q }) => q ?? []),
    );
    return watchers.flatMap(({ q, userIds }) => (!q || finding.has(q) ? userIds : []));
  }

  /** Tells each member once, however many of their alerts match and however often the job reopens. */
  const announce = ({ jobId }) =>
    db.transaction(async (tx) => {
      const job = await markAnnounced(tx, jobId);
      if (!job) return;
      const alert = { type: 'jobAlert', refId: jobId };
      const told = new Set(await notifications.recipientsOf(alert));
      const untold = (await findMatching(job)).filter((userId) => !told.has(userId));
      await notifications.notify(untold, { ...alert, actorId: job.orgId });
    });

  return { list, save, remove, announce };
}
