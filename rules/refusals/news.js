export default {
  event_ends_first: [400, 'An event ends after it starts.'],
  event_too_long: [400, 'An event lasts at most 90 days.'],
  event_over: [400, 'That time has already passed.'],
  event_published: [403, 'Once an event is published, its organiser can change only its times.'],
  not_an_event: [409, 'Only a published event can be followed or added to a calendar.'],
  submission_settled: [409, 'This event has already been published or declined.'],
  submission_changed: [409, 'This event was edited after you opened it.'],
};
