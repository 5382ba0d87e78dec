import { text } from 'node:stream/consumers';
import { addOrganisation, applyFor, postJob } from '../support/jobs.js';
import { makePdf } from '../support/sampleFiles.js';
import { upload } from '../support/uploads.js';
import { button, chooseFile, expect, field, shown, test } from './fixtures.js';

const card = (page, name) => page.getByRole('button', { name });

test('acceptance 9: an organisation sees the teacher who applied, and a second application is refused', async ({
  server,
  open,
}) => {
  const centre = await open('', await addOrganisation(server));
  await button(centre, 'Jobs').click();
  await button(centre, 'Post a job').click();
  await field(centre, 'Job title').fill('Giáo viên IELTS');
  await field(centre, 'About the job').fill('Evening classes.');
  await field(centre, 'Last day to apply').fill('2099-03-15');
  await field(centre, 'From').fill('15.000.000');
  await field(centre, 'Up to').fill('20,000,000');
  await button(centre, 'Publish').click();
  await expect(shown(centre, 'Apply by 15 Mar 2099')).toBeVisible();

  const teacher = await server.addMember();
  const lan = await open('jobs', teacher, { timezoneId: 'America/Phoenix' });
  await card(lan, /15,000,000–20,000,000 VND a month.*Apply by 15 Mar 2099/).click();
  await expect(shown(lan, 'that day ends 14 hours before yours')).toBeVisible();
  await button(lan, 'Apply').click();
  await field(lan, 'Cover note').fill('I can start in April.');
  await expect(shown(lan, 'Trung tâm Sao Mai will see your full profile')).toBeVisible();
  const laptop = await open(lan.url().split('/app/')[1], teacher);
  for (const page of [lan, laptop])
    await chooseFile(button(page, 'Choose a file'), 'CV Lan.pdf', await makePdf());
  await button(laptop, 'Send application').click();
  await expect(shown(laptop, 'Submitted')).toBeVisible();
  await button(lan, 'Send application').click();
  await expect(shown(lan, 'You have already applied')).toBeVisible();

  await expect(shown(centre, '1 applicant · 1 new')).toBeVisible();
  await button(centre, 'Review applicants').click();
  await card(centre, /Nguyễn Thị Lan/).click();
  const [download] = await Promise.all([
    centre.waitForEvent('download'),
    button(centre, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toBe('CV Lan.pdf');
});

test('an organisation reviews applicants, exports them, and closes and reopens the job', async ({
  server,
  open,
}) => {
  const organisation = await addOrganisation(server);
  const job = await postJob(organisation);
  const anh = await server.addMember({
    displayName: 'Nguyễn, Thị Ánh',
    visibility: 'connections',
    bio: 'Ten years of IELTS',
  });
  await upload(anh, { title: 'Writing task 2 frames' });
  await applyFor(anh, job);
  for (const displayName of ['=1+1', 'Trần Minh', 'Lê Thảo'])
    await applyFor(await server.addMember({ displayName }), job);
  const applicant = await open('jobs?view=applications', anh);
  await expect(shown(applicant, 'Submitted')).toBeVisible();

  const desk = await open(`jobs/${job.id}/applicants`, organisation, {
    viewport: { width: 1280, height: 800 },
  });
  await field(desk, 'Search applicants').fill('ANH nguyen');
  await expect(card(desk, /Trần Minh/)).toBeHidden();
  await card(desk, /Thị Ánh/).click();
  await button(desk, 'Clear search').click();
  for (const words of [
    'I can start in April.',
    'CV.pdf',
    'Ten years of IELTS',
    'Writing task 2 frames',
  ])
    await expect(shown(desk, words)).toBeVisible();
  await expect(shown(applicant, 'Viewed')).toBeVisible();
  await field(desk, 'Private note').fill('Demo on Monday');
  await button(desk, 'Save note').click();
  await expect(shown(desk, 'Note: Demo on Monday')).toBeVisible();
  await button(desk, 'Set status').click();
  await button(desk, 'Shortlisted').click();
  await expect(shown(applicant, 'Shortlisted')).toBeVisible();

  await button(desk, 'Next new applicant').click();
  await expect(desk.getByRole('link', { name: /Lê Thảo/ })).toBeVisible();
  await desk.getByRole('radio', { name: 'New 2' }).click();
  await button(desk, 'Select all').click();
  await button(desk, 'Set status of those selected').click();
  await button(desk, 'Not selected').click();
  await button(desk, 'Change and notify').click();
  await expect(desk.getByRole('radio', { name: 'Not selected 2' })).toBeVisible();

  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    button(desk, 'Export CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Giáo viên IELTS.csv');
  expect(await text(await download.createReadStream())).toMatch(
    /"Nguyễn, Thị Ánh","Shortlisted".*"Demo on Monday".*\r\n"\t=1\+1","Not selected"/,
  );

  await button(desk, 'More actions').click();
  await button(desk, 'See job').click();
  await expect(button(desk, 'Review applicants')).toBeVisible();
  await button(desk, 'More actions').click();
  await button(desk, 'Close job').click();
  await expect(shown(desk, 'Close this job?')).toBeVisible();
  await desk.goBack();
  await expect(desk.getByRole('dialog')).toBeHidden();
  await desk.goForward();
  await button(desk, 'More actions').click();
  await button(desk, 'Close job').click();
  await expect(shown(desk, 'Close this job?')).toBeVisible();
  await button(desk, 'Close job').click();
  await expect(shown(desk, 'Closed', { exact: true })).toBeVisible();
  await button(desk, 'Reopen').click();
  await expect(shown(desk, 'Closed', { exact: true })).toBeHidden();
});

test('an enthusiast follows an alert, becomes a student, applies, replaces the resume and withdraws', async ({
  server,
  open,
}) => {
  const organisation = await addOrganisation(server);
  const member = await server.addMember();
  await applyFor(member, await postJob(organisation));
  await member.patch('/profiles/me', { accountType: 'enthusiast' });
  const page = await open('jobs', member);
  await page.getByRole('checkbox', { name: 'Remote' }).click();
  await button(page, 'Alert me to new matches').click();
  await expect(shown(page, 'Alert saved')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Remote' }).click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await card(page, /See matching jobs/).click();
  await expect(page.getByRole('checkbox', { name: 'Remote' })).toBeChecked();

  await postJob(organisation, { title: 'Online tutor', remote: true });
  await server.finishTasks();
  await page.goto('/app/notifications');
  await card(page, /matches your alert.*Online tutor/).click();
  await button(page, 'I am a pedagogy student').click();
  await button(page, 'Apply').click();
  await card(page, /Use my last resume/).click();
  await button(page, 'Send application').click();
  await chooseFile(button(page, 'Replace resume'), 'CV mới.pdf', await makePdf());
  await expect(shown(page, 'CV mới.pdf')).toBeVisible();
  await button(page, 'Messages').click();
  await expect(field(page, 'Write a message')).toBeFocused();
  await page.getByRole('link', { name: 'Application: Online tutor' }).click();

  await button(page, 'More actions').click();
  await button(page, 'Withdraw application').click();
  await button(page, 'Withdraw').click();
  await expect(shown(page, 'The organisation can no longer open your resume.')).toBeVisible();
});
