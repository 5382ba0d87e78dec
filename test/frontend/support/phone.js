import path from 'node:path';
import { format } from 'node:util';
import { afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { keychain } from 'expo-secure-store';
import { DeviceEventEmitter, Linking } from 'react-native';
import App from '../../../frontend/App';
import { screens } from '../../../frontend/src/navigation/screens';
import { cachedFile } from './standIns/transfers';

export { keychain, screen };

/** The `server`, and the `signal` by which the phone reaches it, which can be cut. */
export let server, signal;
export const { sampleFiles } = globalThis.outsideThePhone;

/** Replaces both. */
export async function startServer(purpose) {
  ({ server, signal } = await globalThis.outsideThePhone.startServer(purpose));
}

// Compiling a screen blocks the process that the server shares, so it is all done beforehand.
beforeAll(async () => {
  for (const { preload } of screens) await preload();
  await startServer('production');
  // React takes a stack trace for each element that it makes, and jest asks for long ones.
  Error.stackTraceLimit = 6;
});

configure({ asyncUtilTimeout: 60_000 });

Linking.addEventListener.mockImplementation((event, listener) =>
  DeviceEventEmitter.addListener(event, listener),
);

// React Native only logs much that a browser forgives, such as a list inside a scroller.
const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
// A real server answers outside any `act`, and there are no native views to take commands.
const CAUSED_BY_JEST = /\bact\(|^dispatchCommand/;

beforeEach(async () => {
  keychain.clear();
  keychain.isLocked = false;
  signal.mend();
  await AsyncStorage.clear();
});

afterEach(() => {
  const logged = errors.mock.calls.map((call) => format(...call));
  jest.clearAllMocks();
  expect(logged.filter((message) => !CAUSED_BY_JEST.test(message))).toEqual([]);
});

export const launchApp = () => render(<App serverUrl={signal.url} />);

export async function restartApp(meanwhile) {
  await screen.unmount();
  await meanwhile?.();
  await launchApp();
}

// Looking more often would starve the server, which shares this process.
const PATIENTLY = { interval: 150 };

export const press = async (name, role = 'button', part = screen) =>
  userEvent.press(await part.findByRole(role, { name, disabled: false }, PATIENTLY));

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENTLY), text);

export const see = async (text) =>
  expect(await screen.findAllByText(text, {}, PATIENTLY)).not.toHaveLength(0);

/** An event from the operating system. */
export const systemSays = (event, payload) =>
  act(() => void DeviceEventEmitter.emit(event, payload));

/** Nothing is laid out here, so each view that asks is given the same room. */
export function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 700 } } };
  const views = screen.container.queryAll(({ props }) => Boolean(props.onLayout));
  return act(() => views.forEach(({ props }) => props.onLayout(event)));
}

export const openLink = (address) => systemSays('url', { url: `${signal.url}/app/${address}` });

export async function submitLogin({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

export async function signIn(member) {
  await submitLogin(member);
  await screen.findByRole('tab', { name: /Home/, includeHiddenElements: true }, PATIENTLY);
}

export async function launchAndSignIn(member, address) {
  await launchApp();
  await signIn(member);
  if (address) await openLink(address);
}

/** What the member will choose when the system's file picker next opens. */
export function willPick(name, bytes) {
  const file = cachedFile('DocumentPicker', path.extname(name), bytes);
  const asset = { uri: file.uri, name, mimeType: 'application/octet-stream' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return file;
}
