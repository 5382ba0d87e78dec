export default [
  {
    name: 'Workshops',
    path: 'workshops',
    title: 'workshops.title',
    railIcon: 'easel',
    load: () => import('./WorkshopsScreen'),
  },
  {
    name: 'NewWorkshop',
    path: 'workshops/new',
    title: 'workshops.host',
    load: () => import('./NewWorkshopScreen'),
  },
  {
    name: 'Workshop',
    path: 'workshops/:id',
    title: 'workshops.workshop',
    load: () => import('./WorkshopScreen'),
  },
  {
    name: 'EditWorkshop',
    path: 'workshops/:id/edit',
    title: 'workshops.edit',
    load: () => import('./EditWorkshopScreen'),
  },
  {
    name: 'Participants',
    path: 'workshops/:id/participants',
    title: 'workshops.attendees.title',
    load: () => import('./ParticipantsScreen'),
  },
  {
    name: 'Meeting',
    path: 'workshops/:id/meeting',
    title: 'workshops.workshop',
    load: () => import('./MeetingScreen'),
  },
];
