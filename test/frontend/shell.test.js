import { expect, jest, test } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import DateInput from '../../frontend/src/components/ui/DateInput';
import { fill, launchApp, press, screen, server } from './support/phone';

// The member accepts whatever the system's picker opens on.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: ({ value, onValueChange }) => onValueChange({}, value) },
}));

test('a link opened while signed out leads to its screen after signing in', async () => {
  const { email, password } = await server.addMember();
  await launchApp();
  await fill('E-mail', email);
  await act(() => {
    for (const [, hear] of Linking.addEventListener.mock.calls)
      hear({ url: 'chalkbridge://notifications' });
  });
  await fill('Password', password);
  await press('Sign in');

  expect(await screen.findByText(/When a colleague answers you/)).toBeOnTheScreen();
});

test('the date picker starts inside its range and gives the local day', async () => {
  const onChange = jest.fn();
  await render(<DateInput label="Deadline" value={null} min="2090-03-15" onChange={onChange} />);
  await press('Deadline');
  if (Platform.OS === 'ios') await press('Done');

  expect(onChange.mock.calls).toEqual([['2090-03-15']]);
});
