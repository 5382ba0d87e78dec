import { expect, test } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, speaker } from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import {
  fill,
  launchAndSignIn,
  openLink,
  press,
  restartApp,
  screen,
  see,
  server,
  signal,
} from '../support/phone';

async function openConversation() {
  const { lan, minh, conversationId } = await server.addColleagues();
  const address = `conversations/${conversationId}`;
  await launchAndSignIn(lan, address);
  await see('No messages yet. Say hello!');
  return { address, colleague: await server.joinChat(minh, conversationId) };
}

test('a message written with no signal outlasts a restart, and its answer arrives live', async () => {
  const { address, colleague } = await openConversation();
  signal.cut();
  await openLink('messages');
  await see(/Offline/);
  await press('New message');
  await press(/Trần Quang Minh$/);
  const book = 'Một cuốn sách. '.repeat(5000);
  await fill('Write a message', book);
  await see('Use at most 4,000 characters.');
  expect(screen.getByLabelText('Write a message')).toHaveProp('value', book);
  await fill('Write a message', 'Chào anh Minh');
  await press('Send');
  await see(/Pending/);

  await restartApp(signal.mend);
  expect((await colleague.hear('message:new')).text).toBe('Chào anh Minh');
  await screen.findByRole('tab', { name: /Home/ });
  await openLink(address);
  await see('Chào anh Minh');
  await colleague.say('Chào chị Lan');
  await see('Chào chị Lan');
});

test('a voice clip is recorded once the microphone is allowed, outlasts a restart, and plays slowly', async () => {
  const { address, colleague } = await openConversation();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Record a voice clip');
  await see(/no access to your microphone/);

  await press('Record a voice clip');
  await see('Recording');
  signal.cut();
  await press('Stop recording');
  await see(/when you are back online/);

  await restartApp(() => {
    for (const cached of Paths.cache.list()) cached.delete();
    signal.mend();
  });
  await screen.findByRole('tab', { name: /Home/ });
  await openLink(address);
  await press('Send');
  const { attachment } = await colleague.hear('message:new');
  expect(attachment).toMatchObject({ mimeType: 'audio/mp4', durationMs: 4000 });
  await see(/Sent|Delivered/);

  await press('Play the voice clip');
  await press('Play at 0.75× speed', 'switch');
  const { player } = speaker;
  expect(player).toMatchObject({ playing: true, playbackRate: 0.75, shouldCorrectPitch: true });
  expect((await server.download(player.source)).status).toBe(200);
  await waitFor(() =>
    expect(speaker.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true }),
  );

  player.isLoaded = true;
  await act(() => player.emit('playbackStatusUpdate', { didJustFinish: true }));
  expect(screen.getByLabelText('Play the voice clip')).toBeOnTheScreen();
});

test('a discarded draft leaves no recording on the phone', async () => {
  const lan = await server.addMember();
  const kept = () => new Directory(Paths.document, 'kept', lan.id).list();
  await launchAndSignIn(lan, 'threads/new');
  await press('Record a voice clip');
  await see('Recording');
  signal.cut();
  await press('Stop recording');
  await press('Discard draft');
  expect(kept()).toHaveLength(1);

  await press('Discard');
  await waitFor(() => expect(kept()).toHaveLength(0));
});
