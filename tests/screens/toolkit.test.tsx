import { fireEvent, screen } from 'expo-router/testing-library';

import { SECOND } from '../support/rig';
import { openApp } from './harness';

test('Details on an iPhone says that its structures are rebuilt', async () => {
  const { pass } = await openApp({
    phone: 'ios',
    url: '/details?device=CC78AB60-51A0-4C7E-B3D2-CC78AB602E91',
  });
  await pass(3 * SECOND);
  expect(screen.getByText('https://example.com/flat')).toBeOnTheScreen();
  expect(screen.getByText(/^Rebuilt from/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect (GATT)' })).toBeNull();
});

test('the inspector refuses what does not fit, sending nothing, and says when a value is too short', async () => {
  const { rig, pass, press, type } = await openApp({ url: '/gatt?device=EA%3A12%3A7C%3A55%3A08%3A3F' });
  const scratchPad = rig.household.devBoard.services[0].characteristics[1];
  await pass(2 * SECOND);
  await press(/b0a4d000/);
  await press(/b0a4d002/);
  for (const [format, typed, problem] of [
    ['uint8', '256', /255/],
    ['text', 'é'.repeat(92), /182/],
  ]) {
    await press(format, 'radio');
    type(`Value to write, as ${format}`, typed);
    await press('Write');
    expect(screen.getByRole('alert')).toHaveTextContent(problem);
  }
  expect(scratchPad.value).toHaveLength(5);
  type('Value to write, as text', 'a');
  await press('Write without response');
  fireEvent.press(screen.getAllByRole('button', { name: 'Read' })[0]);
  await pass(SECOND);
  await press('uint16', 'radio');
  expect(screen.getByText(/too short/i)).toBeOnTheScreen();
});

test('a silent strap shows no number', async () => {
  const { rig, pass, press } = await openApp({ url: '/heart' });
  await pass(2 * SECOND);
  await press(/Chest Strap/);
  await pass(3 * SECOND);
  expect(screen.getByTestId('bpm')).toHaveTextContent(/^1\d\d$/);
  rig.household.strap.services[0].characteristics[0].stream.next = () => null;
  await pass(6 * SECOND);
  expect(screen.getByTestId('bpm')).toHaveTextContent('–');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('a maximum heart rate is stored once it is valid', async () => {
  const { rig, pass, type } = await openApp({ url: '/settings' });
  type('Maximum heart rate (BPM)', '17');
  expect(screen.getByText(/Zones use 190 until then/)).toBeOnTheScreen();
  type('Maximum heart rate (BPM)', '175 ');
  await pass(0);
  expect(JSON.parse(rig.keyValue.get('settings')).maxHr).toBe(175);
});
