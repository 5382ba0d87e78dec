import { isDeepStrictEqual } from 'node:util';
import { canChangeNewsItem, canReword, isOver, newsInput, overAt } from '@chalkbridge/rules/news';
import { isModerator, isOrganisation } from '@chalkbridge/rules/permissions';
import { found, Refusal, validated } from '../../platform/refusal.js';
import { cleanRichText } from '../../platform/richText.js';
import * as queries from './queries.js';

const WORDS = ['title', 'bodyHtml', 'languages', 'location'];

function columnsOf({ eventStart, eventEnd = null, location, ...item }) {
  const { bodyHtml, excerpt } = cleanRichText(item.bodyHtml);
  const article = { ...item, bodyHtml, excerpt };
  if (item.kind !== 'event') return article;
  const times = { eventStart, eventEnd };
  return { ...article, ...times, overAt: overAt(times), location: location || null };
}

function refusePastEvent(item) {
  if (item.kind === 'event' && isOver(item)) throw Refusal.about('eventStart', 'event_over');
}

/** Moderators publish what they write. An organisation's event waits for one of them. */
export function createEditorService({ db }, { presentItem }, announcer) {
  function create(member, input) {
    const publishes = isModerator(member);
    const isOwnEvent = isOrganisation(member) && input.kind === 'event';
    if (!publishes && !isOwnEvent) throw new Refusal('forbidden');
    refusePastEvent(input);
    const columns = {
      ...columnsOf(input),
      organiserId: isOwnEvent ? member.id : null,
      ...(publishes ? { status: 'published', publishedAt: new Date() } : { status: 'submitted' }),
    };
    return db.transaction(async (tx) => {
      const item = await queries.insertItem(tx, member, columns);
      await (publishes ? announcer.published(item) : announcer.submitted(item));
      return presentItem(item);
    });
  }

  async function lockOwn(member, itemId) {
    const item = found(await queries.lockItem(db, member, itemId));
    if (!canChangeNewsItem(member, item)) throw new Refusal('forbidden');
    return item;
  }

  const edit = (member, itemId, changes) =>
    db.transaction(async (tx) => {
      const before = await lockOwn(member, itemId);
      const columns = columnsOf(validated(newsInput, { ...before, ...changes }));
      const differs = (field) => !isDeepStrictEqual(columns[field], before[field]);
      if (!canReword(member, before) && WORDS.some(differs)) throw new Refusal('event_published');
      if (differs('eventStart')) refusePastEvent(columns);
      const item = await queries.updateItem(tx, member, itemId, {
        ...columns,
        ...(before.status === 'declined' && { status: 'submitted', declineReason: null }),
        revision: before.revision + 1,
        editedAt: new Date(),
      });
      await announcer.edited(before, item);
      return presentItem(item);
    });

  async function takeDown(item) {
    const hadFollowers = await announcer.removed(item);
    await (hadFollowers ? queries.markRemoved : queries.deleteItem)(db, item.id);
  }

  const remove = (member, itemId) =>
    db.transaction(async () => takeDown(await lockOwn(member, itemId)));

  async function removeAllOf(organiserId) {
    for (const event of await queries.lockEventsOf(db, organiserId)) await takeDown(event);
    await queries.forgetOrganiser(db, organiserId);
  }

  return { create, edit, remove, removeAllOf };
}
