import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-audio', () => require('./standIns/audio'));
jest.mock('expo-image', () => require('./standIns/image'));
jest.mock('expo-notifications', () => require('./standIns/notifications'));
jest.mock('expo-secure-store', () => require('./standIns/secureStore'));
jest.mock('expo-video', () => require('./standIns/video'));
jest.mock('react-native-webview', () => require('./standIns/webView'));

jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: 'Icon' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// The member accepts whatever Android's dialog opens on.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: ({ value, onValueChange }) => onValueChange({}, value) },
}));
