import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, pickers, the window behind the app) follow the app's theme. */
export function applyAppearance({ choice, colors }) {
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
  setBackgroundColorAsync(colors.background);
}
