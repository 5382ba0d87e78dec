import { expect, jest, test } from '@jest/globals';
import { waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  keychain,
  launchAndSignIn,
  openLink,
  press,
  restartApp,
  sampleFiles,
  screen,
  see,
  server,
  signal,
  signIn,
} from '../support/phone';
import { stallNextTransfer } from '../support/standIns/transfers';

const KEPT = 'On this phone. It opens with no signal.';
const NO_DOWNLOADS = /Download a resource before class/;
const title = 'Thì quá khứ đơn';

async function openResource() {
  const [lan, minh] = await Promise.all([server.addMember(), server.addMember()]);
  const bytes = await sampleFiles.makePdf([lan.id]);
  const fileName = '[Lớp 10] Giáo án #1 (100%).pdf';
  const { id } = await server.upload(minh, { title, fileName, bytes });
  await launchAndSignIn(lan, `resources/${id}`);
  return { lan, minh, bytes };
}

async function sharedBy(button) {
  shareAsync.mockClear();
  await press(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}

async function signOut() {
  await openLink('settings');
  await press('Sign out');
  const question = await screen.findByText(/will be removed from this device/);
  await press('Sign out', 'button', within(question.parent));
  await screen.findByLabelText('Password');
}

test('a download is kept only when whole, then opens, is shared and is removed with no signal', async () => {
  const { bytes } = await openResource();
  stallNextTransfer();
  await press('Download');
  await see('50%');
  await press('Cancel');
  await press('Download');
  await see(KEPT);

  await restartApp(signal.cut);
  await see(/^Offline/);
  await openLink('downloads');
  const preview = jest.spyOn(File.prototype, 'preview');
  await press(new RegExp(`^${title}`));
  await waitFor(() => expect(preview).toHaveBeenCalled());
  expect(bytes.equals(preview.mock.contexts[0].bytesSync())).toBe(true);

  await press(`Actions for ${title}`);
  const shared = await sharedBy('Share the file');
  expect([shared.name, shared.exists]).toEqual(['(Lớp 10) Giáo án #1 (100%).pdf', true]);
  // On iOS a sheet left open would stand above the system's.
  expect(screen.queryByText('Remove from this phone')).toBeNull();

  await press(`Actions for ${title}`);
  await press('Remove from this phone');
  await press('Remove');
  await see(NO_DOWNLOADS);
  expect(shared.exists).toBe(false);
});

test("downloads outlast an expired sign-in, are no other member's, and go at sign-out", async () => {
  const { lan, minh } = await openResource();
  const passedOn = await sharedBy('Share the file');
  await press('Download');
  await see(KEPT);
  const kept = await sharedBy('Share the file');

  await restartApp(() => server.guest.post('/auth/signout', JSON.parse(keychain.get('tokens'))));
  await signIn(minh);
  await openLink('downloads');
  await see(NO_DOWNLOADS);
  await signOut();
  expect([passedOn.exists, kept.exists]).toEqual([false, true]);

  await signIn(lan);
  await openLink('downloads');
  await see(/^1 file/);
  await signOut();
  await waitFor(() => expect(kept.exists).toBe(false));
});

test("a workshop's calendar file goes to the share sheet", async () => {
  const host = await server.addMember();
  const { id } = await server.hostWorkshop(host, { title: 'Trò chơi / nói' });
  await launchAndSignIn(host, `workshops/${id}`);

  const file = await sharedBy('Add to calendar');
  expect(file.name).toBe('Trò chơi nói.ics');
  expect(file.textSync()).toContain('SUMMARY:Trò chơi / nói');
});
