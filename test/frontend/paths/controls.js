import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import DateInput from '../../../frontend/src/components/ui/DateInput';
import Select from '../../../frontend/src/components/ui/Select';
import Toast from '../../../frontend/src/components/ui/Toast';
import { launchApp, press, screen, see, server, systemSays, submitLogin } from '../support/phone';

const IS_IOS = Platform.OS === 'ios';

test.each([
  ['day', { min: '2090-03-15' }],
  ['moment', { min: '2090-03-15T02:30:00.000Z', withTime: true }],
])('the date picker starts inside its range and gives that %s', async (_, range) => {
  const onChange = jest.fn();
  await render(<DateInput label="Deadline" value={null} onChange={onChange} {...range} />);
  await press('Deadline');
  if (IS_IOS) await press('Done');

  expect(onChange.mock.calls).toEqual([[range.min]]);
});

test("the system's picker has a name for screen readers, and gives the choice", async () => {
  const onChange = jest.fn();
  const options = [{ value: 'ja', label: 'Japanese' }];
  await render(<Select label="Language" blank="Any" options={options} onChange={onChange} />);
  if (IS_IOS) await press('Language');
  const [picker] = screen.container.queryAll(({ type }) => /^RNC.*Picker$/.test(type));

  if (IS_IOS) await fireEvent(picker, 'change', { nativeEvent: { newValue: 'ja', newIndex: 1 } });
  else {
    expect(screen.getByLabelText('Language')).toBeVisible();
    await fireEvent(picker, 'select', { nativeEvent: { position: 1 } });
  }
  expect(onChange.mock.calls).toEqual([['ja']]);
});

test('a toast stands above the keyboard, and is read out', async () => {
  await systemSays('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } });
  await render(<Toast message="Copied." />);
  await systemSays('keyboardDidHide');

  expect(StyleSheet.flatten(screen.root.props.style).bottom).toBeGreaterThan(300);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied.');
});

if (!IS_IOS) {
  test("Android's back button closes the screen above onboarding, then goes back a step", async () => {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    await server.guest.post('/auth/signup', login);
    await launchApp();
    await submitLogin(login);
    await press('Continue');
    await see('Step 2 of 4');
    await press(/^Delete/);
    await waitFor(() => expect(screen.queryByText('Step 2 of 4')).toBeNull());

    await systemSays('hardwareBackPress');
    await see('Step 2 of 4');
    await systemSays('hardwareBackPress');
    await see('Step 1 of 4');
  });
}
