import { expect, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import {
  launchAndSignIn,
  press,
  sampleFiles,
  screen,
  see,
  server,
  willPick,
} from '../support/phone';
import { cachedFile, stallNextTransfer } from '../support/standIns/transfers';

test('an upload shows its progress, survives a cancel, a refusal and a cut, and arrives whole', async () => {
  const lan = await server.addMember();
  const bytes = await sampleFiles.makePdf(['Câu điều kiện']);
  await launchAndSignIn(lan, 'resources/new');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  const copy = willPick('Câu điều kiện.pdf', bytes);
  await press('Choose a file');
  await screen.findByDisplayValue('Câu điều kiện');

  stallNextTransfer();
  await press('Upload');
  await see('50%');
  await press('Cancel');
  await see('The upload was cancelled. Nothing was shared.');

  copy.writeSync('more', { append: true });
  await press('Upload');
  await see(/The file changed while it was being sent|This file is too large/);

  copy.writeSync(bytes);
  File.prototype.upload.mockRejectedValueOnce(new Error('The network connection was lost.'));
  await press('Upload');
  await see(/The connection dropped/);

  await press('Upload');
  await see('About this resource');
  const { items } = await lan.get(`/resources?ownerId=${lan.id}`);
  const { downloadUrl } = await lan.get(`/resources/${items[0].id}`);
  expect([items.length, File.prototype.upload.mock.calls.length]).toEqual([1, 4]);
  expect((await server.download(downloadUrl)).bytes.equals(bytes)).toBe(true);
});

test('denied photos lead to Settings, and a converted HEIC picture then becomes the photo', async () => {
  await launchAndSignIn(await server.addMember(), 'profile/edit');
  launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await press('Add a photo');
  await see(/no access to your photos/);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const { uri } = cachedFile('ImagePicker', '.jpeg', await sampleFiles.makePicture());
  const asset = { uri, fileName: 'IMG_0042.heic', mimeType: 'image/heic', fileSize: 1 };
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await press('Add a photo');

  await see('Change photo');
});
