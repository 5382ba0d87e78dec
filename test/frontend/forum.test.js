import { expect, jest, test } from '@jest/globals';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { postedToPage } from 'react-native-webview';
import { launchAndSignIn, press, screen, server } from './support/phone';

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const posted = [];
  function WebView({ ref, onMessage }) {
    useImperativeHandle(ref, () => ({
      postMessage: (data) => posted.push(data),
      requestFocus() {},
    }));
    return <View testID="WebView" onMessage={onMessage} />;
  }
  return { WebView, postedToPage: posted };
});

test("a reply is written through the editor's WebView and drawn in Inter's bold italic", async () => {
  const lan = await server.addMember();
  await lan.post('/threads', { title: 'Warm-ups?', language: 'ja', bodyHtml: '<p>Help!</p>' });
  await launchAndSignIn(lan);
  await press(/Forum/, 'tab');
  await press(/Warm-ups/, /button|link/);
  await press('Write a reply…');

  const webView = await screen.findByTestId('WebView');
  const hear = (type, payload) =>
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify({ type, payload }) } });
  await hear('ready');
  await press('Bold');
  expect(JSON.parse(postedToPage.at(-1))).toEqual({ type: 'run', payload: { command: 'bold' } });
  await hear('change', '<p><strong><em>Board race</em></strong></p>');
  await press('Reply');

  await waitFor(() =>
    expect(screen.getByText('Board race')).toHaveStyle({ fontFamily: 'Inter_700Bold_Italic' }),
  );
  expect(screen.queryByTestId('WebView')).toBeNull();
});
