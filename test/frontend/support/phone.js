import { beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import App from '../../../frontend/App';

export { keychain, screen };

/** The test file's own server, as `startTestServer` gives it, with `upload` beside its calls. */
export const server = globalThis.testServer;

// A screen is compiled when it is first opened.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
});

/** Starts the whole app. After `screen.unmount()`, starting it again is a restart of the phone. */
export const launchApp = (props) => render(<App serverUrl={server.url} {...props} />);

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function launchAndSignIn({ email, password }, props) {
  await launchApp(props);
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
  await screen.findByRole('tab', { name: /Home/ });
}
