import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { sql } from '../../backend/platform/database/sql.js';
import { startTestServer } from '../support/testServer.js';
import { hostWorkshop, hoursFromNow, noticesAbout } from '../support/workshops.js';

process.env.TZ = 'America/Los_Angeles';
const server = await startTestServer();
after(() => server.stop());

const centre = await server.addMember({
  accountType: 'organisation',
  displayName: 'Kite <Centre>',
});
const lan = await server.addMember({ locale: 'vi', timeZone: 'Asia/Ho_Chi_Minh' });
const minh = await server.addMember({ displayName: 'Trần Minh' });
mock.timers.enable({ apis: ['Date'], now: Date.now() });

const [REMINDER, MOVED] = ['workshopReminder', 'workshopMoved'];
const DAY_MIN = 24 * 60;

async function moveClock({ startsAt }, minutes) {
  mock.timers.setTime(Date.parse(startsAt) + minutes * 60_000);
  await Promise.all([centre, lan, minh].map((member) => member.signInAgain()));
  await server.finishTasks();
}

const mailAbout = (member, { title }) =>
  server.inbox.to(member.email).filter(({ subject }) => subject.endsWith(title));

async function certificateText(member, { path }, query = '') {
  const response = await fetch(`${server.url}${path}/certificate.pdf${query}`, {
    headers: { authorization: `Bearer ${member.accessToken}` },
  });
  const pdf = await getDocument({ data: await response.bytes() }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items
    .map(({ str }) => str)
    .join('')
    .normalize('NFKC')
    .replaceAll(' ', '');
}

test('each reminder is sent once, on time, in the app and by mail in the member’s zone', async () => {
  const startsAt = `${hoursFromNow(96).slice(0, 10)}T12:00:00.000Z`;
  const workshop = await hostWorkshop(centre, { title: 'Once', startsAt, registered: [lan] });

  await moveClock(workshop, -DAY_MIN - 1);
  assert.deepEqual(await noticesAbout(lan, workshop), []);
  await moveClock(workshop, -DAY_MIN);
  const payload = JSON.stringify({ workshopId: workshop.id });
  await server.db.run(sql`select graphile_worker.add_job('advanceWorkshop', ${payload}::json)`);
  await minh.post(`${workshop.path}/registrations`);
  await moveClock(workshop, -16);
  assert.deepEqual(await noticesAbout(lan, workshop), [REMINDER]);
  assert.deepEqual(await noticesAbout(minh, workshop), [], 'its moment had passed');

  await moveClock(workshop, -15);
  assert.deepEqual(await noticesAbout(lan, workshop), [REMINDER, REMINDER]);
  assert.deepEqual(await noticesAbout(centre, workshop), [REMINDER, REMINDER]);
  assert.deepEqual(await noticesAbout(minh, workshop), [REMINDER]);
  assert.equal((await lan.get('/notifications')).items[0].subject.startsAt, startsAt);
  assert.equal(mailAbout(lan, workshop).length, 2);
  assert.match(mailAbout(lan, workshop)[1].text, /sắp diễn ra[^]*19:00 GMT\+7/);
});

test('a changed time is told, and moves the reminders and the calendar file', async () => {
  const first = await hostWorkshop(centre, { title: 'Moved', registered: [lan] });
  await moveClock(first, -DAY_MIN);
  await centre.patch(first.path, { startsAt: first.startsAt, description: 'Bring a pen.' });
  const second = await centre.patch(first.path, { startsAt: hoursFromNow(96) });

  await moveClock(first, 200);
  assert.deepEqual(await noticesAbout(lan, first), [REMINDER, MOVED]);
  await moveClock(second, -DAY_MIN);
  await moveClock(second, -15);
  assert.deepEqual(await noticesAbout(lan, first), [REMINDER, MOVED, REMINDER, REMINDER]);
  assert.equal(mailAbout(lan, first).length, 4);

  const file = await lan.get(`${first.path}/calendar.ics`);
  assert.ok(file.includes(`DTSTART:${second.startsAt.replace(/[-:]|\.\d+/g, '')}`));
  assert.match(file, /SEQUENCE:2[^]*TRIGGER:-P1D[^]*TRIGGER:-PT15M/);
});

test('a cancellation is told, drops the reminders and is final', async () => {
  const details = { title: 'Off', capacity: 1, registered: [lan], waiting: [minh] };
  const workshop = await hostWorkshop(centre, details);
  await centre.patch(workshop.path, { status: 'cancelled' });
  for (const minutes of [-DAY_MIN, -15, 200]) await moveClock(workshop, minutes);

  for (const member of [lan, minh]) {
    assert.deepEqual(await noticesAbout(member, workshop), ['workshopCancelled']);
    assert.equal(mailAbout(member, workshop).length, 1);
  }
  assert.match(await lan.get(`${workshop.path}/calendar.ics`), /STATUS:CANCELLED/);
  assert.equal(await centre.refusal('PATCH', workshop.path, {}), '409 workshop_cancelled');
});

test('after an outage only the latest reminder goes', async () => {
  const workshop = await hostWorkshop(centre, { registered: [lan] });
  await moveClock(workshop, -5);
  assert.deepEqual(await noticesAbout(lan, workshop), [REMINDER]);
});

test('seats close at the start, and the session finishes at its start plus its duration', async () => {
  const workshop = await hostWorkshop(centre, { registered: [lan, minh] });
  const { id, path } = workshop;
  const firstOf = async (when) => (await lan.get(`/workshops?when=${when}`)).items[0]?.id;
  const stored = async () =>
    (await server.db.row(sql`select status from workshops where id = ${id}`)).status;

  await moveClock(workshop, -1);
  await minh.delete(`${path}/registrations/me`);
  await moveClock(workshop, 0);
  assert.equal(await lan.refusal('DELETE', `${path}/registrations/me`), '409 workshop_started');
  assert.equal(await minh.refusal('POST', `${path}/registrations`), '409 workshop_started');

  await moveClock(workshop, 89);
  assert.deepEqual([await stored(), await firstOf('upcoming')], ['scheduled', id]);
  assert.equal(await centre.refusal('PUT', `${path}/attendance`, {}), '409 workshop_not_finished');
  await moveClock(workshop, 90);
  assert.deepEqual([await stored(), await firstOf('past')], ['finished', id]);
  assert.equal(await firstOf('upcoming'), undefined);
  assert.equal(await centre.refusal('PATCH', path, { durationMin: 600 }), '409 workshop_finished');
});

test('attendance gives a certificate that anyone can check, and hours, until it is corrected', async () => {
  const workshop = await hostWorkshop(centre, { title: 'Dạy nói', registered: [lan, minh] });
  const [attendance, pdf] = [`${workshop.path}/attendance`, `${workshop.path}/certificate.pdf`];
  const hoursOfLan = async () => (await minh.get(`/profiles/${lan.id}`)).trainingHours;
  await moveClock(workshop, 90);
  assert.equal(await lan.refusal('PUT', attendance, { attended: [lan.id] }), '403 forbidden');
  await centre.put(attendance, { everyone: true, absent: [minh.id] });
  const countFor = async (member) => (await member.get(workshop.path)).attendedCount;
  assert.deepEqual([await countFor(centre), await countFor(lan)], [1, null]);

  const text = await certificateText(lan, workshop);
  assert.match(text, /GIẤYCHỨNGNHẬN.*NguyễnThịLan.*Dạynói.*1,5giờ/);
  const [checkPath] = text.match(/\/certificates\/[\da-f-]{36}/);
  assert.match(
    await server.guest.get(checkPath),
    /genuine[^]*Nguyễn Thị Lan[^]*Kite &#60;Centre&#62;[^]*1\.5 hours/,
  );
  assert.equal(await minh.refusal('GET', pdf), '404 not_found');
  assert.equal(await hoursOfLan(), 1.5);

  await centre.put(attendance, { absent: [lan.id] });
  for (const address of [checkPath, '/certificates/mistyped']) {
    const { status, body } = await server.guest.send('GET', address);
    assert.deepEqual([status, body.includes('No such certificate')], [404, true]);
  }
  assert.deepEqual([await hoursOfLan(), await noticesAbout(lan, workshop)], [0, []]);

  await centre.put(attendance, { attended: [lan.id] });
  await server.guest.get(checkPath);
  assert.deepEqual(await noticesAbout(lan, workshop), ['workshopCertificate']);
  await lan.patch('/profiles/me', { visibility: 'connections' });
  assert.equal(await hoursOfLan(), undefined);
});

test('names in any of our scripts and the longest title print in full', async () => {
  const title = 'Kiểm tra và đánh giá năng lực '.repeat(5).trim();
  const workshop = await hostWorkshop(centre, { title, registered: [minh] });
  await moveClock(workshop, 90);
  await centre.put(`${workshop.path}/attendance`, { everyone: true });

  for (const displayName of ['Đặng Thị Hường', '髙橋さくら𠮷', '张晓东 陳韋伶', 'Lê 박지우 田中']) {
    await minh.patch('/profiles/me', { displayName });
    const text = await certificateText(minh, workshop, '?locale=en');
    for (const words of [displayName, title])
      assert.ok(text.includes(words.replaceAll(' ', '')), text);
  }
});
