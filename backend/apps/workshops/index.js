import { workshopCard } from '@chalkbridge/rules/workshops';
import { createAttendanceService } from './attendanceService.js';
import { cardKinds } from './cardKinds.js';
import { certificateRoutes } from './certificates/routes.js';
import { createCertificateService } from './certificates/service.js';
import { contentKinds } from './contentKinds.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createWorkshopPresenter } from './presenter.js';
import { profileParts } from './profileParts.js';
import { attendanceRoutes, seatRoutes, workshopRoutes } from './routes.js';
import { createSeatService } from './seatService.js';
import { createTimetable } from './timetable.js';
import { createWorkshopService } from './workshopService.js';

export function createWorkshops(context) {
  const presenter = createWorkshopPresenter(context);
  const timetable = createTimetable(context);
  const seats = createSeatService(context, presenter);
  const workshops = createWorkshopService(context, presenter, timetable, seats);
  const attendance = createAttendanceService(context, presenter);
  workshopRoutes(context.routes, workshops);
  seatRoutes(context.routes, seats, workshops);
  attendanceRoutes(context.routes, attendance);
  certificateRoutes(context.routes, createCertificateService(context));

  const searchUpcoming = (member, query) => workshops.list(member, { ...query, when: 'upcoming' });
  return {
    service: { ...workshops, seats, attendance },
    tasks: {
      advanceWorkshop: ({ workshopId }) => timetable.advance(workshopId),
      serveWaitlist: ({ workshopId }) => seats.serveQueue(workshopId),
    },
    searchKinds: { workshops: { card: workshopCard, page: searchUpcoming } },
    feedSections: { workshops: { card: workshopCard, list: workshops.listForHome } },
    notificationKinds,
    cardKinds,
    profileParts,
    contentKinds: contentKinds(context, seats),
    memberData: memberData(context, workshops, seats),
  };
}
