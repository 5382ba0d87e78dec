import { joinChat } from '../chat.js';
import { ask, connect } from '../connections.js';

export async function addNetwork({ owner, colleague, school, student, blocked }, { server }) {
  const connection = await connect(owner, colleague);
  const request = await ask(student, owner);
  const { text } = await server.inbox.waitFor(owner.email, /would like to connect/);

  await connect(blocked, owner);
  const locked = await owner.get(`/conversations/with/${blocked.id}`);
  for (const blocker of [owner, school]) await blocker.put(`/blocks/${blocked.id}`);
  return {
    connection: connection.id,
    request: request.id,
    lockedConversation: locked.id,
    unsubscribeProof: text.match(/\/unsubscribe\/\d+\/([\w-]+)/)[1],
  };
}

export async function addChat({ owner, colleague }, { server, things }) {
  const { id } = await owner.get(`/conversations/with/${colleague.id}`);
  const [mine, theirs] = await Promise.all(
    [owner, colleague].map((member) => joinChat(server, member, id)),
  );
  await theirs.say(colleague.say('otherMessage.text'));
  for (const kind of ['thread', 'resource', 'job', 'workshop'])
    await mine.say('Have a look', { card: { kind, id: things[kind] } });
  const message = await mine.say(owner.say('message.text'), {
    attachmentKey: await owner.store('message.attachment', 'attachment'),
  });
  for (const socket of [mine, theirs]) socket.close();
  return { conversation: id, message: message.id };
}
