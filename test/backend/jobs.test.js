import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { addOrganisation, JOB, postJob, uploadResume } from '../support/jobs.js';
import { startTestServer } from '../support/testServer.js';

process.env.TZ = 'America/Los_Angeles';
const server = await startTestServer();
after(() => server.stop());

const centre = await addOrganisation(server);
const lan = await server.addMember();
const idsAt = async (query, member = lan) =>
  (await member.get(`/jobs?${query}`)).items.map(({ id }) => id);
const toldOf = async (member, kind) =>
  (await member.get('/notifications')).items
    .filter(({ type }) => type === kind)
    .map(({ refId }) => refId);

test('only an organisation posts a job, and only its own organisation changes it', async () => {
  for (const accountType of ['teacher', 'student', 'enthusiast']) {
    const member = await server.addMember({ accountType, role: 'moderator' });
    assert.equal(await member.refusal('POST', '/jobs', JOB), '403 organisations_only');
  }
  const path = `/jobs/${(await postJob(centre)).id}`;
  const rival = await addOrganisation(server);
  assert.equal(await rival.refusal('PATCH', path, { title: 'Ours' }), '403 forbidden');
  for (const action of ['close', 'reopen'])
    assert.equal(await rival.refusal('POST', `${path}/${action}`), '403 forbidden');
  assert.equal((await rival.get(path)).applicantCounts, null);
});

test('filters narrow both the board and a search, and a closed job leaves both', async () => {
  const japanese = { title: 'Giáo viên tiếng Nhật', language: 'ja' };
  const local = await postJob(centre, { ...japanese, city: 'Đà Nẵng', openToNewTeachers: true });
  const online = await postJob(centre, {
    ...japanese,
    country: 'JP',
    remote: true,
    levels: ['primary'],
  });
  const views = ['language=ja', 'q=tieng nhat'];
  for (const view of views) {
    assert.deepEqual(await idsAt(view), [online.id, local.id]);
    for (const filter of ['remote=true', 'country=jp', 'level=primary'])
      assert.deepEqual(await idsAt(`${view}&${filter}`), [online.id]);
    for (const filter of ['remote=false', 'openToNewTeachers=true'])
      assert.deepEqual(await idsAt(`${view}&${filter}`), [local.id]);
  }
  assert.partialDeepStrictEqual((await lan.get('/search?q=da nang')).jobs.items, [
    { id: local.id },
  ]);

  await centre.post(`/jobs/${online.id}/close`);
  for (const view of views) {
    assert.deepEqual(await idsAt(view), [local.id]);
    assert.deepEqual(await idsAt(`${view}&status=closed`), [online.id]);
  }
  await centre.post(`/jobs/${online.id}/reopen`);
  for (const view of views) assert.equal((await idsAt(view)).length, 2);

  await centre.patch(`/jobs/${local.id}`, { levels: ['primary'] });
  await centre.patch(`/jobs/${online.id}`, { city: 'Sendai', levels: [] });
  for (const view of views) assert.deepEqual(await idsAt(`${view}&level=primary`), [local.id]);
  assert.deepEqual(await idsAt('q=sendai'), [online.id]);
});

test('pay is checked as a whole, also when an edit changes one part', async () => {
  const job = await postJob(centre, {
    payMin: '15.000.000',
    payMax: '20,000,000',
    payCurrency: 'vnd',
  });
  const path = `/jobs/${job.id}`;
  assert.partialDeepStrictEqual(await centre.patch(path, { city: 'Huế' }), {
    ...JOB,
    payMin: 15e6,
    payMax: 20e6,
    payCurrency: 'VND',
  });
  assert.equal(await centre.refusal('PATCH', path, { payMax: '9tr' }), '400 pay_range_reversed');
  assert.equal(
    await centre.refusal('PATCH', path, { payCurrency: null }),
    '400 pay_needs_currency',
  );
  assert.equal((await centre.patch(path, { payMax: '' })).payMax, null);
  const { body } = await centre.send('POST', '/jobs', { ...JOB, payMin: 500 });
  assert.deepEqual(body.fields, { payCurrency: { code: 'pay_needs_currency' } });
});

test('a job carries the verified mark of its organisation', async () => {
  const school = await addOrganisation(server);
  assert.equal((await postJob(school)).verified, false);
  await server.db.run(sql`update profiles set verified = true where user_id = ${school.id}`);
  assert.equal((await lan.get(`/jobs?orgId=${school.id}`)).items[0].verified, true);
});

test('an alert tells its member once of each new match, until it is removed', async () => {
  const duc = await server.addMember();
  const save = (filters) => duc.post('/job-alerts', filters);
  const byWords = await save({ q: 'tieng duc', language: 'de' });
  const byFilters = await save({ language: 'de', level: 'university', remote: true });
  assert.equal((await save({ language: 'DE', q: ' tieng duc ' })).id, byWords.id);

  const remote = { language: 'de', levels: ['adult', 'university'], remote: true };
  const matches = [
    await postJob(centre, { ...remote, title: 'Dạy tiếng Đức' }),
    await postJob(centre, remote),
    await postJob(centre, { language: 'de', description: 'Lớp tiếng Đức B1' }),
  ];
  await postJob(centre, { ...remote, levels: ['adult'] });
  await postJob(centre, { title: 'Dạy tiếng Đức', language: 'fr' });
  await server.finishTasks();
  assert.deepEqual(new Set(await toldOf(duc, 'jobAlert')), new Set(matches.map(({ id }) => id)));

  assert.equal(await lan.refusal('DELETE', `/job-alerts/${byFilters.id}`), '404 not_found');
  await duc.delete(`/job-alerts/${byFilters.id}`);
  await postJob(centre, remote);
  await server.finishTasks();
  assert.equal((await toldOf(duc, 'jobAlert')).length, 3);

  for (let count = 1; count < 10; count += 1) await save({ q: `word${count}` });
  assert.equal(await duc.refusal('POST', '/job-alerts', {}), '409 too_many_alerts');
  assert.equal((await duc.get('/job-alerts')).items.length, 10);
});

test('a reopened job alerts only those who have not heard of it', async () => {
  const [early, late] = await Promise.all([server.addMember(), server.addMember()]);
  await early.post('/job-alerts', { language: 'th' });
  const { id } = await postJob(centre, { language: 'th' });
  await server.finishTasks();
  await centre.post(`/jobs/${id}/close`);
  await late.post('/job-alerts', { language: 'th' });
  await centre.post(`/jobs/${id}/reopen`);
  await server.finishTasks();
  for (const member of [early, late]) assert.deepEqual(await toldOf(member, 'jobAlert'), [id]);
});

test('alerts go on when a server dies while it has their turn', async () => {
  const watcher = await server.addMember();
  await watcher.post('/job-alerts', { language: 'ru' });
  await server.db.transaction(async (tx) => {
    const { id, jobQueueId } = await tx.row(sql`
      select * from graphile_worker.add_job('announceJob', '{"jobId":0}', queue_name => 'announceJob')`);
    const held = sql`locked_by = 'dead server', locked_at = now()`;
    await tx.run(sql`update graphile_worker._private_jobs set ${held} where id = ${id}`);
    await tx.run(
      sql`update graphile_worker._private_job_queues set ${held} where id = ${jobQueueId}`,
    );
  });
  const { id } = await postJob(centre, { language: 'ru' });
  await server.finishTasks();
  assert.deepEqual(await toldOf(watcher, 'jobAlert'), [id]);
});

test('a deadline day ends in the zone of the job', async () => {
  for (const [timeZone, deadline, closesAt] of [
    ['Pacific/Kiritimati', '2099-03-15', '2099-03-15T10:00:00.000Z'],
    ['Asia/Kathmandu', '2099-03-15', '2099-03-15T18:15:00.000Z'],
    ['Europe/London', '2099-03-29', '2099-03-29T23:00:00.000Z'],
    ['Pacific/Pago_Pago', '2099-12-31', '2100-01-01T11:00:00.000Z'],
  ])
    assert.partialDeepStrictEqual(await postJob(centre, { timeZone, deadline }), {
      deadline,
      closesAt,
    });
  assert.equal(
    await centre.refusal('POST', '/jobs', { ...JOB, deadline: '2020-01-01' }),
    '400 deadline_passed',
  );
});

test('due on 15 March in Hanoi, a job is open at 16:59Z and closes once at 17:00Z', async (t) => {
  const year = new Date().getFullYear() + 1;
  const deadline = `${year}-03-15`;
  const due = await postJob(centre, { language: 'ko', deadline });
  const extended = await postJob(centre, { language: 'ko', deadline });
  await centre.patch(`/jobs/${extended.id}`, { deadline: `${year}-03-16` });
  const path = `/jobs/${due.id}`;
  await server.finishTasks();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  async function moveTo(time) {
    t.mock.timers.setTime(Date.parse(`${year}-${time}`));
    await Promise.all([centre.signInAgain(), lan.signInAgain()]);
  }
  const closings = () => server.finishTasks().then(() => toldOf(centre, 'jobClosed'));

  await moveTo('03-15T16:59:59Z');
  assert.deepEqual(await closings(), []);
  assert.partialDeepStrictEqual(await lan.get(path), {
    status: 'open',
    deadline,
    takesApplications: true,
  });
  const application = { resumeKey: await uploadResume(lan) };

  await moveTo('03-15T17:00:00Z');
  assert.partialDeepStrictEqual(await lan.get(path), { status: 'closed', deadline });
  assert.equal(await lan.refusal('POST', `${path}/applications`, application), '409 job_closed');
  assert.deepEqual(await idsAt('language=ko'), [extended.id]);
  assert.deepEqual(await closings(), [due.id]);

  assert.equal((await centre.patch(path, { title: 'TOPIK', deadline })).status, 'closed');
  assert.equal(await centre.refusal('POST', `${path}/reopen`), '400 deadline_passed');
  await centre.post(`${path}/reopen`, { deadline: `${year}-03-20` });
  await lan.post(`${path}/applications`, application);

  await moveTo('03-16T17:00:00Z');
  assert.deepEqual(await closings(), [extended.id, due.id]);
  await moveTo('03-20T17:00:00Z');
  assert.deepEqual(await closings(), [due.id, extended.id, due.id]);
});
