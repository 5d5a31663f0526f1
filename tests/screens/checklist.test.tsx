import { screen } from 'expo-router/testing-library';

import { SECOND } from '../support/rig';
import { openApp } from './harness';

test('Pick device’s kind words the Checklist, whose ticks outlast leaving it', async () => {
  const { press, pass } = await openApp({ url: '/pick?lost=earbuds', arrange: (rig) => rig.only() });
  await pass(15 * SECOND);
  await press(/Checklist/);
  await press(/They have battery left/, 'checkbox');
  await press('Back');
  await pass(15 * SECOND);
  await press(/Checklist/);
  expect(screen.getByRole('checkbox', { name: /They have battery left/ })).toBeChecked();
});

test.each([
  [5, 'wearable', 'Search for Forerunner 265', 'live'],
  [6, 'earbuds', /^Play a sound on Bose/, 'audioOnly'],
])('in situation %i, the connected device is one button away', async (situation, lost, button, state) => {
  const { rig, press, pass } = await openApp({
    url: `/checklist?lost=${lost}`,
    situation,
    arrange: (r) => r.only(...r.situation.lost),
  });
  await press('Open Bluetooth settings');
  expect(rig.state().openedSettings).toBe('bluetooth');
  await press(button);
  await pass(5 * SECOND);
  expect(rig.signal().state).toBe(state);
});
