export default {
  conversation_locked: [403, 'This conversation is read-only.'],
  message_id_taken: [409, 'That uuid belongs to another message.'],
  event_too_large: [413, 'A socket event may be 64 KB at most, and a message 4,000 characters.'],
  too_many_messages: [429, 'A member may send 300 messages a minute.'],
  too_many_events: [429, 'Too many socket events at once. Wait for their acknowledgements.'],
};
