import { byId } from '@chalkbridge/rules/fields';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';
import {
  attendanceInput,
  registrationView,
  workshopCard,
  workshopChanges,
  workshopInput,
  workshopQuery,
  workshopView,
} from '@chalkbridge/rules/workshops';
import { CALENDAR_FILE, sendCalendarFile } from '../../platform/http/calendarFile.js';

const ONE_WORKSHOP = { params: byId, returns: workshopView };

export function workshopRoutes(routes, workshops) {
  routes.get(
    '/workshops',
    { summary: 'List workshops', query: workshopQuery, returns: pageOf(workshopCard) },
    ({ member, query }) => workshops.list(member, query),
  );

  routes.post(
    '/workshops',
    { summary: 'Host a workshop', body: workshopInput, status: 201, returns: workshopView },
    ({ member, body }) => workshops.host(member, body),
  );

  routes.get(
    '/workshops/:id',
    { summary: 'Read a workshop', ...ONE_WORKSHOP },
    ({ member, params }) => workshops.read(member, params.id),
  );

  routes.patch(
    '/workshops/:id',
    {
      summary: 'Edit my workshop, or cancel it by its status',
      ...ONE_WORKSHOP,
      body: workshopChanges,
    },
    ({ member, params, body }) => workshops.edit(member, params.id, body),
  );

  routes.get(
    '/workshops/:id/calendar.ics',
    { summary: 'A workshop as a calendar file', params: byId, ...CALENDAR_FILE },
    async ({ member, params, response }) =>
      sendCalendarFile(response, await workshops.readCalendarEvent(member, params.id)),
  );
}

export function seatRoutes(routes, seats, workshops) {
  routes.post(
    '/workshops/:id/registrations',
    { summary: 'Take a seat', ...ONE_WORKSHOP, status: 201, reread: workshops.read },
    ({ member, params }) => seats.take(member, params.id),
  );

  routes.delete(
    '/workshops/:id/registrations/me',
    { summary: 'Give my seat up', ...ONE_WORKSHOP },
    ({ member, params }) => seats.giveUp(member, params.id),
  );

  routes.put(
    '/workshops/:id/waitlist',
    { summary: 'Wait for a seat', ...ONE_WORKSHOP },
    ({ member, params }) => seats.wait(member, params.id),
  );

  routes.delete(
    '/workshops/:id/waitlist',
    { summary: 'Leave the waiting list', ...ONE_WORKSHOP },
    ({ member, params }) => seats.stopWaiting(member, params.id),
  );
}

export function attendanceRoutes(routes, attendance) {
  routes.get(
    '/workshops/:id/registrations',
    {
      summary: 'List who is coming to my workshop',
      params: byId,
      query: pageQuery,
      returns: pageOf(registrationView),
    },
    ({ member, params, query }) => attendance.list(member, params.id, query),
  );

  routes.put(
    '/workshops/:id/attendance',
    {
      summary: 'Mark who attended, which issues certificates',
      params: byId,
      body: attendanceInput,
    },
    ({ member, params, body }) => attendance.mark(member, params.id, body),
  );
}
