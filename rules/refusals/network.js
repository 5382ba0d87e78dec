export default {
  not_another_member: [400, 'A member cannot connect with or block themselves.'],
  cannot_connect: [403, 'This member cannot be sent a request.'],
  own_profile_hidden: [403, 'A member whose profile is hidden cannot send requests.'],
  already_connected: [409, 'These members are already connected.'],
  request_pending: [409, 'A request to this member is already waiting.'],
  request_answered: [409, 'This request has already been answered.'],
  declined_recently: [409, 'After a decline, the requester waits 30 days.'],
  too_many_entries: [409, 'A profile lists at most 30 positions and 30 certifications.'],
  too_many_connection_requests: [429, 'A member may send 100 connection requests a day.'],
};
