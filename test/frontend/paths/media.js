import { expect, test } from '@jest/globals';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { display } from 'expo-video';
import { Platform } from 'react-native';
import { postedToPage } from 'react-native-webview';
import {
  launchAndSignIn,
  layOut,
  openLink,
  press,
  sampleFiles,
  screen,
  see,
  server,
} from '../support/phone';

const webView = () => screen.findByTestId('WebView');
const pageSays = async (type, payload) =>
  fireEvent(await webView(), 'message', {
    nativeEvent: { data: JSON.stringify({ type, payload }) },
  });

test("a reply outlasts the end of its WebView's process, and is drawn in Inter's bold italic", async () => {
  const lan = await server.addMember();
  const thread = { title: 'Warm-ups?', language: 'ja', bodyHtml: '<p>Help!</p>' };
  await launchAndSignIn(lan, `threads/${(await lan.post('/threads', thread)).id}`);
  await press('Write a reply…');
  await press('Bold');
  expect(postedToPage.at(-1)).toEqual({ type: 'run', payload: { command: 'bold' } });
  const html = '<p><strong><em>Board race</em></strong></p>';
  await pageSays('change', html);

  const ending = Platform.select({
    ios: 'contentProcessDidTerminate',
    android: 'renderProcessGone',
  });
  await fireEvent(await webView(), ending);
  expect(postedToPage).toContainEqual({ type: 'load', payload: html });
  await press('Reply');

  await waitFor(() =>
    expect(screen.getByText('Board race')).toHaveStyle({ fontFamily: 'Inter_700Bold_Italic' }),
  );
});

test("a post's readings are drawn above their words", async () => {
  const lan = await server.addMember();
  const bodyHtml = '<p><ruby>漢字<rt>かんじ</rt></ruby>を読む</p>';
  const { id } = await lan.post('/threads', { title: 'Readings', language: 'ja', bodyHtml });
  await launchAndSignIn(lan, `threads/${id}`);

  expect(await screen.findByLabelText('漢字を読む')).toHaveTextContent('かんじ漢字を読む');
});

test("a PDF's pages are drawn inside the pinch gesture's view", async () => {
  const lan = await server.addMember();
  const { id } = await server.upload(lan, { bytes: await sampleFiles.makePdf(['One', 'Two']) });
  await server.finishPreviews();
  await launchAndSignIn(lan, `resources/${id}/preview`);
  await see('Page 1 of 2');
  await layOut();

  expect(await screen.findAllByLabelText(/^Page 2/)).not.toHaveLength(0);
});

test('a meeting opens in a WebView, on Android only once the member has agreed', async () => {
  const host = await server.addMember();
  const { id, joinUrl } = await server.hostWorkshop(host);
  await launchAndSignIn(host, `workshops/${id}`);
  await press('Join the workshop');
  if (Platform.OS === 'android') {
    await see(/meet\.example can use your microphone/);
    expect(screen.queryByTestId('WebView')).toBeNull();
    await press('Allow and join');
  }

  expect(await webView()).toHaveProp('source', { uri: joinUrl });
});

test('a video says when it has no decoder, resumes after a failure, and pauses when left', async () => {
  const lan = await server.addMember();
  const video = { type: 'video', fileName: 'lesson.mp4', bytes: sampleFiles.makeMp4() };
  await launchAndSignIn(lan, `resources/${(await server.upload(lan, video)).id}`);
  async function start(button, isSupported) {
    display.player = undefined;
    await press(button);
    await waitFor(() => expect(display.player).toBeDefined());
    await act(() =>
      display.player.become('readyToPlay', { availableVideoTracks: [{ isSupported }] }),
    );
    return display.player;
  }

  await start('Play video', false);
  await see(/This device cannot play this file/);

  const player = await start('Try again', true);
  expect((await server.download(player.source)).status).toBe(200);
  await act(() => player.become('error', { currentTime: 42, playing: false }));
  await waitFor(() => expect(player.currentTime).toBe(0));
  await act(() => player.become('readyToPlay'));
  expect(player).toMatchObject({ currentTime: 42, playing: true });

  await openLink('settings');
  await waitFor(() => expect(player.playing).toBe(false));
});
