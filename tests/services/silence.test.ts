import { headlineOf } from '@/lib/wording/signal';

import { SECOND, startRig } from '../support/rig';

async function searchSaved(arrange, options?) {
  const rig = await startRig(options);
  const device = await rig.save(rig.household.earbuds);
  await rig.pass(40 * SECOND);
  arrange(rig);
  rig.app.search.start(device, 'Pocket Buds');
  await rig.pass(0);
  return rig;
}

test('other devices are heard, but never this one', async () => {
  const rig = await searchSaved(({ household }) => (household.earbuds.on = false));
  await rig.pass(10 * SECOND);
  expect(rig.signal().state).toBe('waiting');
  await rig.pass(500);
  expect(rig.signal()).toEqual({ state: 'silent', cause: 'othersOnly', lastHeardAt: null });
});

test('nothing at all is heard', async () => {
  const rig = await searchSaved(({ only }) => only());
  await rig.pass(11 * SECOND);
  expect(rig.signal().cause).toBe('nothingHeard');
});

test('a filtered scan in a pocket claims nothing about other devices', async () => {
  const rig = await searchSaved(({ household }) => (household.earbuds.on = false));
  rig.set({ locked: true });
  await rig.pass(20 * SECOND);
  expect(rig.signal().cause).toBe('neverHeard');
});

test('it faded away, and the time it was last heard is known', async () => {
  const rig = await searchSaved(() => {});
  rig.world.walkTo({ x: -30, y: 3 });
  await rig.pass(30 * SECOND);
  expect(rig.signal().cause).toBe('faded');
  expect(rig.timeline.now() - rig.signal().lastHeardAt).toBeGreaterThan(10 * SECOND);
  expect(headlineOf(rig.signal())).toBe('Signal lost');
});

test.each([
  ['it stopped while strong', (rig) => (rig.household.earbuds.on = false), 'stoppedStrong'],
  ['everything stopped at once', (rig) => rig.only(), 'nothingHeard'],
])('%s', async (_, silence, cause) => {
  const rig = await startRig();
  rig.world.standAt({ x: 9, y: 2 });
  await rig.search(rig.household.earbuds);
  await rig.pass(20 * SECOND);
  silence(rig);
  await rig.pass(11 * SECOND);
  expect(rig.signal().cause).toBe(cause);
});

test('Location going off on Android 10 is noticed, although the scan reports no error', async () => {
  const rig = await searchSaved(() => {}, { phone: 'android10' });
  await rig.pass(2 * SECOND);
  rig.set({ locationOn: false });
  await rig.pass(4 * SECOND);
  expect(rig.signal()).toEqual({ state: 'deaf', reason: 'locationOff' });
  rig.set({ locationOn: true });
  await rig.pass(5 * SECOND);
  expect(rig.signal().state).toBe('live');
});

test('a failed scan is called that, and resumes by itself', async () => {
  const rig = await searchSaved(() => {});
  await rig.pass(2 * SECOND);
  rig.ble.breakScan();
  await rig.pass(SECOND);
  expect(rig.signal()).toEqual({ state: 'deaf', reason: 'scanFailed' });
  await rig.pass(6 * SECOND);
  expect(rig.signal().state).toBe('live');
});

test('time without Bluetooth does not count towards "Signal lost"', async () => {
  const rig = await searchSaved(() => {});
  await rig.pass(2 * SECOND);
  rig.set({ bluetoothOn: false });
  rig.household.earbuds.on = false;
  await rig.pass(60 * SECOND);
  rig.set({ bluetoothOn: true });
  await rig.pass(9 * SECOND);
  expect(rig.signal().state).toBe('waiting');
});

test('a device that is connected to this phone, and so silent, is followed over a connection', async () => {
  const rig = await searchSaved(({ household }) => (household.earbuds.advertising = false));
  await rig.pass(13 * SECOND);
  expect(rig.signal().state).toBe('live');
  await rig.app.search.stop();
  await rig.pass(0);
  expect(rig.held()).toEqual([]);
});

test('without the local module the app says that the screen must stay on, and pauses without it', async () => {
  const rig = await startRig({ profile: { hasPocketModule: false } });
  await rig.search(rig.household.band);
  await rig.pass(8 * SECOND);
  expect([rig.app.keepAlive.store.getState().screenMustStayOn, rig.signal().state]).toEqual([true, 'live']);
  rig.set({ locked: true });
  await rig.pass(20 * SECOND);
  expect(rig.signal()).toEqual({ state: 'deaf', reason: 'paused' });
});

test('a device that connects to this phone mid-search is picked up again over a connection', async () => {
  const rig = await searchSaved(({ world }) => world.standAt({ x: 9, y: 2 }));
  await rig.pass(3 * SECOND);
  rig.household.earbuds.advertising = false;
  await rig.pass(14 * SECOND);
  expect([rig.signal().state, rig.state().connections]).toEqual(['live', 1]);
});
