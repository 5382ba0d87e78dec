import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { pickFile } from '../../frontend/src/channels/filePicker';
import { eraseLocalFiles, saveFile } from '../../frontend/src/channels/fileTransfer';

jest.mock('expo-sharing');
jest.mock('expo-image-picker');

test("a download is offered under its own name, and erased with the member's other files", async () => {
  const fileName = 'Giáo án #1 (100%).pdf';
  const url = 'http://127.0.0.1/files/1/original';
  await saveFile({ url, fileKey: '1', fileName, sizeBytes: 1 }, { onProgress() {} });

  const [uri] = shareAsync.mock.lastCall;
  expect([new File(uri).name, new File(uri).exists]).toEqual([fileName, true]);
  eraseLocalFiles();
  expect(new File(uri).exists).toBe(false);
});

test('denied access to photos leads to Settings', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickFile('photo')).rejects.toEqual({
    code: 'photo_access_denied',
    needsSettings: true,
  });
});
