import { fireEvent, screen } from 'expo-router/testing-library';

import { openApp } from './harness';

const button = (name) => screen.getByRole('button', { name });
const tapAt = (timestamp) => ({ nativeEvent: { pageX: 180, pageY: 560, timestamp } });

test('a second tap presses neither the sheet’s button nor the tab that was behind it', async () => {
  const { pass } = await openApp({ url: '/settings' });
  fireEvent.press(button('Delete all data'), tapAt(1000));
  await pass(0);
  fireEvent.press(button('Delete everything'), tapAt(1180));
  await pass(0);
  fireEvent.press(button('Cancel'), tapAt(5000));
  await pass(0);
  fireEvent.press(button(/^Find, tab/), tapAt(5180));
  await pass(0);
  expect(screen).toHavePathname('/settings');
  fireEvent.press(button(/^Find, tab/), tapAt(9000));
  await pass(0);
  expect(screen).toHavePathname('/');
});

test('while it deletes, the sheet says so and cannot be left', async () => {
  const { rig, pass, press } = await openApp({ url: '/settings' });
  rig.app.wipe.register({
    stop: () => new Promise((resolve) => rig.app.clock.after(1000, resolve)),
    reset() {},
  });
  await press('Delete all data');
  await press('Delete everything');
  await press('Cancel');
  await press('Close');
  expect(button('Deleting…')).toBeDisabled();
  await pass(1000);
  expect(button('Continue')).toBeOnTheScreen();
});

test('a full disk is explained beside the button, which then works', async () => {
  const { rig, press } = await openApp({ url: '/settings' });
  rig.diskFull = true;
  await press('Delete all data');
  await press('Delete everything');
  expect(screen.getByText(/^Deleting did not finish. The phone’s disk is full./)).toBeOnTheScreen();
  rig.diskFull = false;
  await press('Delete everything');
  expect(button('Continue')).toBeOnTheScreen();
});
