import { readFile } from 'node:fs/promises';
import { hostWorkshop, JOIN_URL, putInThePast } from '../support/workshops.js';
import { button, expect, field, shown, test } from './fixtures.js';

// The server runs in this process, and shares a zone with none of the browsers.
test.beforeAll(() => {
  process.env.TZ = 'America/Los_Angeles';
});

const NEXT_YEAR = new Date().getFullYear() + 1;

async function download(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('acceptance 8: with both seats taken, a third member sees "Full" and cannot register', async ({
  server,
  open,
}) => {
  const [host, first, second, third] = await Promise.all(
    [1, 2, 3, 4].map(() => server.addMember()),
  );
  const startsAt = `${NEXT_YEAR}-03-15T12:00:00Z`;
  const { id, title } = await hostWorkshop(host, { startsAt, capacity: 2, registered: [first] });

  const seated = await open(`workshops/${id}`, second);
  await button(seated, 'Register').click();
  await expect(shown(seated, JOIN_URL)).toBeVisible();

  const page = await open('', third);
  await expect(shown(page, title)).toBeVisible();
  await button(page, 'Workshops').click();
  await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
  await page.getByRole('button', { name: /19:00–20:30 GMT\+7.*Full/ }).click();
  await expect(shown(page, `15 Mar ${NEXT_YEAR}, 19:00–20:30`)).toBeVisible();
  await expect(shown(page, 'Full', { exact: true })).toHaveCount(1);
  await expect(button(page, 'Register')).toHaveCount(0);
  await expect(shown(page, JOIN_URL)).toHaveCount(0);

  await button(page, 'Join the waiting list').click();
  await expect(shown(page, 'You are number 1 in line')).toBeVisible();
  await button(seated, 'Cancel my registration').click();
  await button(seated, 'Give it up').click();
  await expect(shown(seated, JOIN_URL)).toHaveCount(0);
  await expect(shown(page, JOIN_URL)).toBeVisible();
  await page.goto('/app/notifications');
  await expect(shown(page, `it is yours: 15 Mar ${NEXT_YEAR}, 19:00`)).toBeVisible();
});

test('a workshop entered in London in January for July leads to a certificate in Hanoi', async ({
  server,
  open,
}) => {
  const centre = await server.addMember({
    accountType: 'organisation',
    displayName: 'Kite Centre',
  });
  const lan = await server.addMember({ locale: 'vi' });
  const minh = await server.addMember({ displayName: 'Trần Minh' });

  const host = await open('workshops', centre, { timezoneId: 'Europe/London' });
  await host.clock.setSystemTime(`${NEXT_YEAR}-01-15T09:00:00Z`);
  await button(host, 'Host a workshop').last().click();
  await expect(host.getByRole('checkbox', { name: 'English' })).toBeChecked();
  await field(host, 'Title').fill('Dạy nói / speaking');
  await field(host, 'Starts').fill(`${NEXT_YEAR}-07-01T10:00`);
  await field(host, 'Minutes').fill('90');
  await host.keyboard.press('Enter');
  await expect(field(host, 'Minutes')).toBeFocused();
  await field(host, 'Link to join').fill('javascript:alert(1)');
  await button(host, 'Publish').click();
  await expect(shown(host, 'Paste only the web link')).toBeVisible();
  await field(host, 'Link to join').fill(`${server.url}/terms`);
  await button(host, 'Publish').click();
  expect((await download(host, 'Add to calendar')).text).toContain(
    `DTSTART:${NEXT_YEAR}0701T090000Z`,
  );

  const [workshop] = (await minh.get('/workshops')).items;
  await minh.post(`/workshops/${workshop.id}/registrations`);
  const guest = await open(`workshops/${workshop.id}`, lan, { locale: 'vi-VN' });
  await expect(shown(guest, `01/07/${NEXT_YEAR}, 16:00–17:30`)).toBeVisible();
  await button(guest, 'Đăng ký').click();
  const [meeting] = await Promise.all([
    guest.context().waitForEvent('page'),
    button(guest, 'Vào phòng học').click(),
  ]);
  await expect(meeting).toHaveURL(/\/terms$/);
  await meeting.close();

  await putInThePast(server, workshop);
  await host.reload();
  await button(host, 'Mark attendance').click();
  await button(host, 'Everyone attended').click();
  await host.getByRole('checkbox', { name: 'Trần Minh attended', checked: true }).click();
  await button(host, 'Save and issue certificates').click();
  await expect(shown(host, '1 of 2 received a certificate')).toBeVisible();
  await button(host, 'Back').click();
  await expect(host).toHaveURL(/\/app\/workshops$/);

  const certificate = await download(guest, 'Tải giấy chứng nhận');
  expect(certificate.name).toBe('Nguyễn Thị Lan - Dạy nói speaking.pdf');
  expect(certificate.text).toMatch(/^%PDF/);
  expect((await minh.get(`/workshops/${workshop.id}`)).attended).toBe(false);
  await host.goto(`/app/people/${lan.id}`);
  await expect(shown(host, '1.5 hours')).toBeVisible();
});

test('a host moves a workshop and then cancels it, and a registered member sees both', async ({
  server,
  open,
}) => {
  const [teacher, lan] = await Promise.all([server.addMember(), server.addMember()]);
  const { id } = await hostWorkshop(teacher, { registered: [lan] });
  const [host, guest] = [
    await open(`workshops/${id}`, teacher),
    await open(`workshops/${id}`, lan),
  ];
  await expect(shown(guest, JOIN_URL)).toBeVisible();

  await button(host, 'More actions').click();
  await button(host, 'Edit').click();
  await field(host, 'Starts').fill('2020-01-01T08:00');
  await button(host, 'Save').click();
  await expect(shown(host, 'Choose a time in the future.')).toBeVisible();
  await field(host, 'Starts').fill(`${NEXT_YEAR}-05-02T08:00`);
  await button(host, 'Save').click();
  for (const page of [host, guest])
    await expect(shown(page, `2 May ${NEXT_YEAR}, 08:00–09:30`)).toBeVisible();

  await button(host, 'More actions').click();
  await button(host, 'Cancel workshop').click();
  await expect(shown(host, 'Cancel this workshop?')).toBeVisible();
  await button(host, 'Cancel workshop').click();
  await expect(shown(guest, 'This workshop was cancelled.')).toBeVisible();
  await expect(shown(guest, JOIN_URL)).toHaveCount(0);
});
