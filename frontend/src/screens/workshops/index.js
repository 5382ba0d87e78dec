export default [
  { name: 'Workshops', path: 'workshops', title: 'workshops.title', railIcon: 'easel' },
  { name: 'NewWorkshop', path: 'workshops/new', title: 'workshops.host' },
  { name: 'Workshop', path: 'workshops/:id', title: 'workshops.workshop' },
  { name: 'EditWorkshop', path: 'workshops/:id/edit', title: 'workshops.edit' },
  { name: 'Participants', path: 'workshops/:id/participants', title: 'workshops.attendees.title' },
  { name: 'Meeting', path: 'workshops/:id/meeting', title: 'workshops.workshop' },
];
