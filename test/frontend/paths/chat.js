import { expect, test } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, speaker } from 'expo-audio';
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

test('a voice clip is recorded once the microphone is allowed, sent, and played slowly', async () => {
  const { colleague } = await openConversation();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Record a voice clip');
  await see(/no access to your microphone/);

  await press('Record a voice clip');
  await see('Recording');
  await press('Stop recording');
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
