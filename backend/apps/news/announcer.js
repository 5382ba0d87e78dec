import { isOver } from '@chalkbridge/rules/news';
import { plainTextOf } from '../../platform/richText.js';
import { moderatorsBut } from '../identity/index.js';
import { findFollowerIds } from './followQueries.js';
import { notificationKinds } from './notificationKinds.js';
import { markReminded } from './queries.js';

const REMINDER_LEAD_MS = 24 * 3_600_000;
const TIME_AND_PLACE = ['eventStart', 'eventEnd', 'location'];

const reminderKey = (item) => `eventReminder:${item.id}`;

/** Keeps search, reminders and everyone concerned in step with what happens to an item. */
export function createAnnouncer({ db, search, scheduler, notifications }) {
  async function tellFollowers(itemId, type) {
    const followerIds = await findFollowerIds(db, itemId);
    await notifications.notify(followerIds, { type, refId: itemId });
    return followerIds.length > 0;
  }

  async function submitted({ id: refId, organiserId: actorId }) {
    await notifications.withdraw({ type: 'eventDeclined', refId });
    await notifications.notifyAll(moderatorsBut(actorId), {
      type: 'eventSubmitted',
      refId,
      actorId,
    });
  }

  const index = ({ id, kind, title, location, bodyHtml }) =>
    search.index('news', id, {
      title,
      description: location,
      contents: plainTextOf(bodyHtml),
      facets: { kind },
    });

  async function planReminder(item) {
    const { id, kind, eventStart } = item;
    if (kind !== 'event') return;
    const runAt = new Date(Date.parse(eventStart) - REMINDER_LEAD_MS);
    if (runAt > new Date())
      await scheduler.enqueue(
        'remindOfEvent',
        { id, eventStart },
        { runAt, key: reminderKey(item) },
      );
  }

  async function published(item) {
    await index(item);
    await planReminder(item);
  }

  async function reviewed(item) {
    const isPublished = item.status === 'published';
    if (isPublished) await published(item);
    await notifications.withdraw({ type: 'eventSubmitted', refId: item.id });
    await notifications.notify([item.organiserId], {
      type: isPublished ? 'eventPublished' : 'eventDeclined',
      refId: item.id,
    });
  }

  async function edited(before, item) {
    if (before.status === 'declined') await submitted(item);
    if (item.status !== 'published') return;
    await index(item);
    if (before.eventStart !== item.eventStart) {
      await planReminder(item);
      await notifications.withdraw({ type: 'eventReminder', refId: item.id });
    }
    const hasMoved = TIME_AND_PLACE.some((field) => before[field] !== item[field]);
    if (hasMoved && !isOver(item)) await tellFollowers(item.id, 'eventChanged');
  }

  /** Says whether it had followers to tell. */
  async function removed(item) {
    await search.forget('news', item.id);
    if (item.kind !== 'event') return false;
    await scheduler.cancel(reminderKey(item));
    await notifications.withdraw({ type: Object.keys(notificationKinds), refId: item.id });
    return !isOver(item) && tellFollowers(item.id, 'eventRemoved');
  }

  const remind = ({ id, eventStart }) =>
    db.transaction(async (tx) => {
      if (await markReminded(tx, id, eventStart)) await tellFollowers(id, 'eventReminder');
    });

  return { submitted, published, reviewed, edited, removed, remind };
}
