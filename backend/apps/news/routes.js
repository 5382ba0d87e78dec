import { byId } from '@chalkbridge/rules/fields';
import {
  declineInput,
  followCard,
  followQuery,
  followView,
  newsCard,
  newsChanges,
  newsInput,
  newsQuery,
  newsView,
  publishInput,
} from '@chalkbridge/rules/news';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';
import { CALENDAR_FILE, sendCalendarFile } from '../../platform/http/calendarFile.js';

const DECISION = { access: 'moderator', params: byId, returns: newsView };

export function newsRoutes(routes, { reader, editor, review }) {
  routes.get(
    '/news',
    {
      summary: 'List news and events, the latest first',
      query: newsQuery,
      returns: pageOf(newsCard),
    },
    ({ member, query }) => reader.list(member, query),
  );

  routes.post(
    '/news',
    {
      summary: 'Publish an item as a moderator, or submit an event as an organisation',
      body: newsInput,
      status: 201,
      returns: newsView,
    },
    ({ member, body }) => editor.create(member, body),
  );

  routes.get(
    '/news/submissions',
    {
      summary: "The events that await a moderator, or an organisation's own",
      query: pageQuery,
      returns: pageOf(newsCard),
    },
    ({ member, query }) => review.list(member, query),
  );

  routes.get(
    '/news/:id',
    { summary: 'Read an article or event', params: byId, returns: newsView },
    ({ member, params }) => reader.read(member, params.id),
  );

  routes.patch(
    '/news/:id',
    {
      summary: 'Edit an item, which submits a declined event again',
      params: byId,
      body: newsChanges,
      returns: newsView,
    },
    ({ member, params, body }) => editor.edit(member, params.id, body),
  );

  routes.delete(
    '/news/:id',
    { summary: 'Delete an item, telling its followers', params: byId },
    ({ member, params }) => editor.remove(member, params.id),
  );

  routes.post(
    '/news/:id/publish',
    { summary: 'Publish a submitted event', body: publishInput, ...DECISION },
    ({ member, params, body }) => review.publish(member, params.id, body),
  );

  routes.post(
    '/news/:id/decline',
    { summary: 'Decline a submitted event', body: declineInput, ...DECISION },
    ({ member, params, body }) => review.decline(member, params.id, body),
  );

  routes.get(
    '/news/:id/calendar.ics',
    { summary: 'An event as a calendar file', params: byId, ...CALENDAR_FILE },
    async ({ member, params, response }) =>
      sendCalendarFile(response, await reader.calendarEntry(member, params.id)),
  );

  routes.put(
    '/news/:id/follow',
    { summary: 'Follow an event', params: byId, returns: followView },
    ({ member, params }) => reader.setFollowing(member, params.id, true),
  );

  routes.delete(
    '/news/:id/follow',
    { summary: 'Stop following an event', params: byId, returns: followView },
    ({ member, params }) => reader.setFollowing(member, params.id, false),
  );

  routes.get(
    '/follows',
    { summary: 'The events that I follow', query: followQuery, returns: pageOf(followCard) },
    ({ member, query }) => reader.listFollowed(member, query),
  );
}
