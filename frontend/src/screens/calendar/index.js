export default [
  { name: 'MyCalendar', path: 'calendar', title: 'calendar.title', railIcon: 'calendar' },
];
