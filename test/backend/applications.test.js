import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from '../../backend/platform/database/sql.js';
import { addOrganisation, applyFor, postJob, uploadResume } from '../support/jobs.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

process.env.TZ = 'America/Los_Angeles';
const server = await startTestServer();
after(() => server.stop());

const centre = await addOrganisation(server);
const school = await addOrganisation(server, { displayName: 'Lotus School', locale: 'vi' });
const moderator = await server.addMember({ role: 'moderator' });
const at = ({ id }) => `/applications/${id}`;
const deskOf = ({ id }) => `/jobs/${id}/applications`;
const statusOf = async (url) => (await download(url)).status;
const newsFor = async (member) => (await member.get('/notifications')).items;
const tryApplying = async (member, job, resumeKey) =>
  member.refusal('POST', deskOf(job), { resumeKey: resumeKey ?? (await uploadResume(member)) });

async function newApplication(organisation = centre, profile = {}) {
  const [teacher, job] = await Promise.all([server.addMember(profile), postJob(organisation)]);
  return { teacher, job, application: await applyFor(teacher, job) };
}

test('teachers and students apply, once, with a resume of their own', async () => {
  const { teacher, job, application } = await newApplication();
  for (const member of [school, await server.addMember({ accountType: 'enthusiast' })])
    assert.equal(await tryApplying(member, job), '403 cannot_apply');

  const student = await server.addMember({ accountType: 'student' });
  for (const fileKey of [
    application.resumeKey,
    (await upload(student, { purpose: 'attachment' })).fileKey,
  ])
    assert.match(await tryApplying(student, job, fileKey), /file_unavailable/);
  const resumeKey = await uploadResume(student);
  const answers = await Promise.all(
    [1, 2, 3].map(() => student.send('POST', deskOf(job), { resumeKey })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);

  await teacher.patch(at(application), { status: 'withdrawn' });
  assert.equal(await tryApplying(teacher, job), '409 already_applied');
  assert.deepEqual((await centre.get(`/jobs/${job.id}`)).applicantCounts, {
    submitted: 1,
    withdrawn: 1,
  });
});

test('a repeat with the same Idempotency-Key gets its application, where another would be refused', async () => {
  const [teacher, job, other] = await Promise.all([
    server.addMember(),
    postJob(centre),
    postJob(centre),
  ]);
  const body = { resumeKey: await uploadResume(teacher) };
  const apply = (to) => teacher.send('POST', deskOf(to), body, { 'idempotency-key': 'once' });
  const answers = [...(await Promise.all([apply(job), apply(job)])), await apply(job)];
  assert.equal((await apply(other)).body.code, 'idempotency_key_reused');

  const { items } = await teacher.get('/applications');
  assert.equal(items.length, 1);
  assert.deepEqual(
    answers.map((answer) => [answer.status, answer.body.id]),
    Array(3).fill([201, items[0].id]),
  );
});

test('nobody else reads a resume, and only the organisation reads its note', async () => {
  const { teacher, job, application } = await newApplication();
  const { resumeUrl, note } = await centre.patch(at(application), { note: 'zebra42' });
  assert.deepEqual([note, await statusOf(resumeUrl)], ['zebra42', 200]);
  const seenByApplicant = await Promise.all(
    [at(application), '/applications', `/jobs/${job.id}`, '/notifications'].map((path) =>
      teacher.get(path),
    ),
  );
  assert.doesNotMatch(JSON.stringify(seenByApplicant), /zebra42/);
  assert.equal(await teacher.refusal('GET', `${deskOf(job)}.csv`), '404 not_found');

  const rival = await server.addMember();
  await applyFor(rival, job);
  for (const other of [rival, school, moderator]) {
    for (const path of [at(application), deskOf(job), `${deskOf(job)}.csv`])
      assert.equal(await other.refusal('GET', path), '404 not_found');
    for (const path of [at(application), deskOf(job)])
      assert.equal(
        await other.refusal('PATCH', path, { ids: [application.id], status: 'hired' }),
        '404 not_found',
      );
    assert.ok((await other.get('/applications')).items.every(({ id }) => id !== application.id));
  }
  for (const [member, changes] of [
    [teacher, { status: 'hired' }],
    [teacher, { note: '' }],
    [centre, { status: 'withdrawn' }],
    [centre, { resumeKey: application.resumeKey }],
  ])
    assert.equal(await member.refusal('PATCH', at(application), changes), '403 forbidden');
});

test('withdrawing ends one organisation’s access to a shared resume and the profile, and no other’s', async () => {
  const { teacher, application } = await newApplication(centre, {
    visibility: 'connections',
    bio: 'Ten years',
  });
  const { resume } = await teacher.get('/applications/last-resume');
  const second = await applyFor(teacher, await postJob(school), { resumeKey: resume.fileKey });
  const links = [
    (await centre.get(at(application))).resumeUrl,
    (await school.get(at(second))).resumeUrl,
    application.resumeUrl,
  ];
  const bios = () =>
    Promise.all(
      [centre, school].map(async (reader) => (await reader.get(`/profiles/${teacher.id}`)).bio),
    );
  assert.deepEqual(await Promise.all(links.map(statusOf)), [200, 200, 200]);
  assert.deepEqual(await bios(), ['Ten years', 'Ten years']);

  await teacher.patch(at(application), { status: 'withdrawn' });
  assert.deepEqual(await Promise.all(links.map(statusOf)), [404, 200, 200]);
  assert.equal(await statusOf(links[0].replace(/&grant=[^&]+/, '')), 404);
  assert.deepEqual(await bios(), [undefined, 'Ten years']);
  const left = await centre.get(at(application));
  assert.deepEqual([left.resume, left.resumeUrl, left.applicant.country], [null, null, undefined]);
  assert.equal(
    await centre.refusal('PATCH', at(application), { status: 'viewed' }),
    '409 application_withdrawn',
  );
  assert.equal((await newsFor(centre))[0].type, 'applicationWithdrawn');
});

test('applying opens a conversation that follows the job’s title, and withdrawing locks it', async () => {
  const { teacher, job, application } = await newApplication();
  const conversations = async () => (await teacher.get('/conversations')).items;
  assert.partialDeepStrictEqual(await conversations(), [
    { id: application.conversationId, context: 'job', title: job.title, locked: false },
  ]);
  await centre.patch(`/jobs/${job.id}`, { title: 'TOEIC' });
  await teacher.patch(at(application), { status: 'withdrawn' });
  assert.partialDeepStrictEqual(await conversations(), [{ title: 'TOEIC', locked: true }]);
});

test('applicants who have not written do not bury an organisation’s other conversations', async () => {
  const [agency, colleague] = await Promise.all([addOrganisation(server), server.addMember()]);
  const request = await agency.post('/connections', { addresseeId: colleague.id });
  await colleague.post(`/connections/${request.id}/accept`);
  const [first, second] = [await newApplication(agency), await newApplication(agency)];
  const page = await agency.get('/conversations?limit=2');
  const rest = await agency.get(`/conversations?cursor=${page.nextCursor}`);
  assert.deepEqual(
    [...page.items, ...rest.items].map(({ partner }) => partner.userId),
    [colleague.id, second.teacher.id, first.teacher.id],
  );
});

test('a resume can be replaced until it is viewed, and goes once no application has it', async () => {
  const { teacher, application } = await newApplication();
  const second = await applyFor(teacher, await postJob(school), {
    resumeKey: application.resumeKey,
  });
  const oldLinks = [
    (await centre.get(at(application))).resumeUrl,
    (await school.get(at(second))).resumeUrl,
  ];
  const resumeKey = await uploadResume(teacher, 'CV mới.pdf');

  await teacher.patch(at(application), { resumeKey });
  assert.deepEqual(await Promise.all(oldLinks.map(statusOf)), [404, 200]);
  assert.equal((await teacher.get('/applications/last-resume')).resume.fileName, 'CV mới.pdf');
  await teacher.patch(at(second), { resumeKey });
  assert.equal(await statusOf(application.resumeUrl), 404);

  await centre.post(`${at(application)}/view`);
  const another = { resumeKey: await uploadResume(teacher) };
  assert.equal(await teacher.refusal('PATCH', at(application), another), '409 resume_viewed');
});

test('every change of status is told once, even across a block, and several change together', async () => {
  const { teacher, job, application } = await newApplication();
  const leaver = await server.addMember();
  const withdrawn = await leaver.patch(at(await applyFor(leaver, job)), { status: 'withdrawn' });
  await teacher.put(`/blocks/${centre.id}`);

  const review = {
    ids: [application.id, withdrawn.id, (await newApplication(school)).application.id],
    status: 'shortlisted',
  };
  await centre.post(`${at(application)}/view`);
  assert.deepEqual(await centre.patch(deskOf(job), review), { changedIds: [application.id] });
  assert.deepEqual(await centre.patch(deskOf(job), review), { changedIds: [] });
  await centre.post(`${at(application)}/view`);
  const { items } = await centre.get(`${deskOf(job)}?status=shortlisted`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [application.id],
  );
  await centre.patch(at(application), { status: 'hired' });
  assert.deepEqual(
    (await newsFor(teacher)).map(({ subject }) => subject.status),
    ['hired', 'shortlisted', 'viewed'],
  );
});

test('an applicant is found by name, whatever its accents, unless that name is hidden', async () => {
  const profile = { displayName: 'Đặng Thị Hường', visibility: 'connections' };
  const { teacher, job, application } = await newApplication(centre, profile);
  await applyFor(await server.addMember({ displayName: 'Đặng Minh' }), job);
  await newApplication(centre, profile);
  const find = async (query) =>
    (await centre.get(`${deskOf(job)}?${new URLSearchParams(query)}`)).items.map(({ id }) => id);

  for (const q of ['Hường', 'HUONG dang', 'dang thi huo'])
    assert.deepEqual(await find({ q }), [application.id], q);
  assert.deepEqual(await find({ q: 'huong', status: 'hired' }), []);
  assert.equal(await school.refusal('GET', `${deskOf(job)}?q=huong`), '404 not_found');
  await server.db.run(sql`update profiles set hidden = true where user_id = ${teacher.id}`);
  assert.deepEqual(await find({ q: 'huong' }), []);
});

test('an organisation takes nobody new while it is suspended, nor anyone it has blocked', async () => {
  const [agency, teacher] = await Promise.all([addOrganisation(server), server.addMember()]);
  const job = await postJob(agency);
  const suspendUntil = (until) =>
    server.db.run(
      sql`update users set status = 'suspended', suspended_until = ${until} where id = ${agency.id}`,
    );
  await agency.put(`/blocks/${teacher.id}`);
  assert.equal(await tryApplying(teacher, job), '409 job_unavailable');
  await agency.delete(`/blocks/${teacher.id}`);
  await suspendUntil(null);
  assert.equal((await teacher.get(`/jobs/${job.id}`)).takesApplications, false);
  assert.equal(await tryApplying(teacher, job), '409 job_unavailable');
  await suspendUntil('2020-01-01T00:00:00Z');
  assert.equal((await applyFor(teacher, job)).status, 'submitted');
});

test('the export keeps each name as text in one cell, in the reader’s language and zone', async () => {
  const job = await postJob(school, { title: 'Anh/Pháp "A1"' });
  for (const displayName of ['Nguyễn, Thị Ánh', '=1+1'])
    await applyFor(await server.addMember({ displayName }), job, {
      coverNote: '- "CELTA"\n- IELTS',
    });
  await server.db.run(
    sql`update applications set created_at = '2026-03-15T18:30Z' where job_id = ${job.id}`,
  );
  const { bytes, headers } = await download(`${server.url}${deskOf(job)}.csv`, {
    authorization: `Bearer ${school.accessToken}`,
  });
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  const [headings, ...rows] = bytes
    .toString()
    .replace(/,"http[^"]+"/g, '')
    .split('\r\n');
  assert.match(headings, /^\ufeff"Họ tên","Trạng thái"/);
  const rest =
    '"Mới","2026-03-16 01:30","Giáo viên","Việt Nam","Tiếng Anh","\t- ""CELTA""\n- IELTS",';
  assert.deepEqual(rows, [`"Nguyễn, Thị Ánh",${rest}`, `"\t=1+1",${rest}`, '']);
});

test('a hidden job leaves the board and its applicants’ lists, and editing does not restore it', async () => {
  const { teacher, job, application } = await newApplication();
  await centre.post(`${at(application)}/view`);
  const report = await teacher.post('/reports', {
    targetType: 'job',
    targetId: job.id,
    reason: 'Asks for a fee',
  });
  await moderator.post(`/reports/${report.id}/hide`);
  assert.equal((await centre.patch(`/jobs/${job.id}`, { title: 'zebra42' })).hidden, true);
  assert.equal(await tryApplying(await server.addMember(), job), '404 not_found');
  assert.equal(await tryApplying(moderator, job), '409 job_unavailable');
  for (const path of [
    '/jobs',
    '/jobs?q=zebra42',
    '/applications',
    '/notifications',
    '/conversations',
  ])
    assert.doesNotMatch(JSON.stringify(await teacher.get(path)), /zebra42/, path);
});

test('each side’s data download holds its own words and not the other’s', async () => {
  const agency = await addOrganisation(server);
  const { teacher, application } = await newApplication(agency);
  await agency.patch(at(application), { note: 'zebra42' });
  async function wordsFor(member) {
    const { bytes } = await download((await member.get('/me/archive')).downloadUrl);
    const texts = Object.values(unzipSync(bytes)).map((file) => strFromU8(file));
    return texts.join().match(/zebra42|start in April/g);
  }
  assert.deepEqual(await wordsFor(teacher), ['start in April']);
  assert.deepEqual(await wordsFor(agency), ['zebra42']);
});

test('deleting an account removes its applications, or closes its jobs and tells who was waiting', async () => {
  const agency = await addOrganisation(server);
  const { teacher, job, application } = await newApplication(agency);
  const waiting = await server.addMember();
  await applyFor(waiting, job);
  await teacher.post('/job-alerts', { language: 'th' });

  await teacher.delete('/me', { password: teacher.password });
  assert.equal(await statusOf(application.resumeUrl), 404);
  assert.deepEqual((await agency.get(`/jobs/${job.id}`)).applicantCounts, { submitted: 1 });

  await agency.delete('/me', { password: agency.password });
  assert.partialDeepStrictEqual(await waiting.get(`/jobs/${job.id}`), {
    status: 'closed',
    organisation: null,
    description: '',
  });
  assert.deepEqual(
    (await newsFor(waiting)).map(({ type }) => type),
    ['employerLeft'],
  );
});

test('an alert, an applicant and the latest decision are mailed if unread after 15 minutes', async (t) => {
  const agency = await addOrganisation(server, { locale: 'vi' });
  const watcher = await server.addMember();
  await watcher.post('/job-alerts', {});
  const { teacher, job, application } = await newApplication(agency);
  const [viewed, unread] = [await server.addMember(), await server.addMember()];
  await agency.post(`${at(await applyFor(viewed, job))}/view`);
  const waiting = await applyFor(unread, job);
  for (const status of ['rejected', 'shortlisted']) await agency.patch(at(application), { status });
  await server.finishTasks();

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * 60_000 });
  await server.finishTasks();
  const mails = [watcher, agency, teacher, viewed].map(({ email }) =>
    server.inbox.to(email).filter(({ subject }) => subject.endsWith(job.title)),
  );
  assert.deepEqual(
    mails.map(({ length }) => length),
    [1, 1, 1, 0],
  );
  assert.ok(mails[1][0].text.includes(`/app${at(waiting)}`));
  assert.match(mails[2][0].text, /You are on the shortlist/);
});
