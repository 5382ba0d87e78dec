export default [
  {
    name: 'MyCalendar',
    path: 'calendar',
    title: 'calendar.title',
    load: () => import('./MyCalendarScreen'),
  },
];
