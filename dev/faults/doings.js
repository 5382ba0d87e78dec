import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { makeMp4, makePdf } from '../../test/support/sampleFiles.js';
import { sendBytes } from '../../test/support/uploads.js';
import { workshopDetails } from '../../test/support/workshops.js';

const PROFILE = { accountType: 'teacher', country: 'VN', languages: ['en'], levels: ['adult'] };

function accepted(answer) {
  assert.equal(answer.code, undefined, `A write was refused: ${JSON.stringify(answer)}`);
  return answer;
}

export const through = (server, link) => link.replace(/^http:\/\/[^/]+/, server.url);

export async function signUp(device, ledger) {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const created = await device.request('POST', '/auth/signup', login);
  // The address is taken when the first answer was lost.
  const { accessToken, user } = accepted(
    created.code ? await device.request('POST', '/auth/signin', login) : created,
  );
  Object.assign(device, { accessToken, id: user.id });
  ledger.addresses.push(login.email);
  accepted(await device.request('PUT', '/profiles/me', { ...PROFILE, displayName: 'Cô Lan' }));
  return device;
}

export async function befriend(one, other) {
  const { id } = accepted(await one.request('POST', '/connections', { addresseeId: other.id }));
  accepted(await other.request('POST', `/connections/${id}/accept`));
  const { items } = await one.request('GET', '/conversations');
  for (const device of [one, other]) device.conversationId = items[0].id;
}

export async function hostWorkshop(device, capacity) {
  return accepted(await device.request('POST', '/workshops', workshopDetails({ capacity })));
}

export async function takeSeat(device, ledger, workshop) {
  const answer = await device.request('POST', `/workshops/${workshop.id}/registrations`);
  if (answer.code === 'workshop_full') return;
  accepted(answer);
  ledger.seats.add(`${workshop.id} ${device.id}`);
}

export async function startThread(device, ledger) {
  const thread = { title: randomUUID(), bodyHtml: '<p>Lớp đông quá!</p>', language: 'en' };
  ledger.threads.push(accepted(await device.request('POST', '/threads', thread)));
}

export async function chat(device, ledger) {
  const { conversationId } = device;
  const sent = { uuid: randomUUID(), conversationId, text: randomUUID() };
  ledger.messages.push(accepted(await device.emit('message:send', sent)).message);
}

async function reply(device, ledger, dice) {
  const bodyHtml = `<p>${randomUUID()}</p>`;
  const { id } = dice.pick(ledger.threads.slice(0, 3));
  accepted(await device.request('POST', `/threads/${id}/replies`, { bodyHtml }));
  ledger.replies.push(bodyHtml);
}

async function changeVote(device, ledger, dice) {
  const { id } = dice.pick(ledger.threads.slice(0, 3));
  const vote = `${id} ${device.id}`;
  const hadVoted = ledger.votes.delete(vote);
  accepted(await device.request(hadVoted ? 'DELETE' : 'PUT', `/threads/${id}/upvote`));
  if (!hadVoted) ledger.votes.add(vote);
}

async function changeSeat(device, ledger, dice) {
  const workshop = dice.pick(ledger.workshops);
  if (!ledger.seats.delete(`${workshop.id} ${device.id}`))
    return takeSeat(device, ledger, workshop);
  accepted(await device.request('DELETE', `/workshops/${workshop.id}/registrations/me`));
}

/** As in the app, an upload that breaks off is not resumed. Gives the transfer's answer. */
export async function upload(device, ledger, dice) {
  const [fileName, bytes] = dice.oneIn(10)
    ? ['plan.pdf', await makePdf()]
    : ['lesson.mp4', makeMp4({ mediaBytes: 5000 + dice.below(500_000) })];
  const { id, uploadUrl } = accepted(
    await device.request('POST', '/resources/upload-init', {
      title: randomUUID(),
      type: 'reference',
      language: 'en',
      fileName,
      sizeBytes: bytes.length,
    }),
  );
  const outcome = await device.insist('PUT /files', (server) =>
    sendBytes({ uploadUrl: through(server, uploadUrl), bytes }),
  );
  if (outcome === '204') {
    const { title } = accepted(await device.request('POST', `/resources/${id}/confirm`));
    ledger.resources.push({ id, title, bytes });
  } else {
    ledger.setbacks += 1;
    if (outcome.startsWith('500')) ledger.serverErrors.push('PUT /files');
  }
  return outcome;
}

export const DOINGS = [startThread, reply, reply, changeVote, changeSeat, changeSeat, upload];
