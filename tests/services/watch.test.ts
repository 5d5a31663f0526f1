import { HOUR, MINUTE, SECOND, startRig } from '../support/rig';

async function watching(options?) {
  const rig = await startRig(options);
  const { earbuds } = rig.household;
  rig.only(earbuds, rig.household.watch);
  const device = await rig.save(earbuds);
  earbuds.on = false;
  rig.app.watch.start(device);
  await rig.pass(SECOND);
  return { rig, earbuds, device };
}

const states = (rig) => rig.rows('SELECT state FROM watch_jobs').map(({ state }) => state);

test('only one runs at a time, and cancelling leaves nothing behind', async () => {
  const { rig, device } = await watching();
  expect(rig.state().notice).toMatchObject({ title: 'Watching for Gym buds', countdownMs: 30 * MINUTE });
  rig.app.watch.start(device);
  await rig.pass(SECOND);
  expect([states(rig), rig.handset.scheduledNotes.size]).toEqual([['cancelled', 'running'], 1]);
  rig.app.watch.cancel();
  await rig.pass(31 * MINUTE);
  expect([states(rig), rig.held(), rig.state().notes]).toEqual([['cancelled', 'cancelled'], [], []]);
});

test('time without Bluetooth is owned up to', async () => {
  const { rig } = await watching();
  await rig.pass(10 * MINUTE - SECOND);
  rig.set({ bluetoothOn: false });
  await rig.pass(SECOND);
  expect(rig.state().notice.body).toBe('Bluetooth is off.');
  await rig.pass(21 * MINUTE);
  expect(rig.state().notes[0].body).toMatch(/could listen for only 10 min of the 30 minutes/);
});

test('a watch that never could listen does not say "Not found"', async () => {
  const { rig } = await watching();
  rig.set({ scanPermission: 'denied' });
  await rig.pass(31 * MINUTE);
  expect(rig.state().notes[0].title).toBe('Could not listen');
});

test('a sighting after the deadline is ignored', async () => {
  const { rig, earbuds } = await watching();
  rig.set({ frozen: true });
  await rig.pass(HOUR, MINUTE);
  rig.set({ frozen: false });
  rig.world.play(earbuds, [{ atMs: 0, rssi: -50 }]);
  await rig.pass(2 * SECOND);
  expect(states(rig)).toEqual(['expired']);
});

test('a clock that is set back between launches does not lengthen it', async () => {
  const { rig } = await watching();
  rig.set({ clockShiftMs: -5 * HOUR });
  await rig.relaunch();
  expect(Math.round(rig.app.watch.store.getState().remainingMs / MINUTE)).toBe(30);
});

test('with notifications refused it still vibrates, and keeps its result', async () => {
  const { rig, earbuds } = await watching({ switches: { notifyPermission: 'denied' } });
  earbuds.on = true;
  await rig.pass(6 * SECOND);
  expect([rig.recent('buzz', MINUTE).length, rig.app.watch.store.getState().job.state]).toEqual([
    1,
    'detected',
  ]);
});

test('a device that wakes without advertising is noticed through a connection', async () => {
  const { rig, earbuds } = await watching();
  Object.assign(earbuds, { on: true, advertising: false });
  await rig.pass(2 * SECOND);
  expect([states(rig), rig.held()]).toEqual([['detected'], []]);
});

test('deleting the device ends its watch', async () => {
  const { rig, device } = await watching();
  await rig.app.saved.remove(device.id);
  await rig.pass(6 * SECOND);
  expect([rig.held(), rig.handset.scheduledNotes.size, rig.app.problems.store.getState().message]).toEqual([
    [],
    0,
    null,
  ]);
});

test('the service is held until the last job ends, and its Stop ends them all', async () => {
  const { rig } = await watching();
  await rig.search(rig.household.watch);
  await rig.app.search.found();
  await rig.pass(SECOND);
  expect(rig.state().notice.title).toBe('Watching for Gym buds');
  await rig.search(rig.household.watch);
  expect(rig.state().notice.title).toBe('2 jobs are running');
  rig.handset.stopPresses.emit();
  await rig.pass(SECOND);
  expect(rig.held()).toEqual([]);
});
