import { isTravellingWithYou } from '@/lib/services/trackers/sightings';

import { HOUR, MINUTE, SECOND, startRig } from '../support/rig';

const sightings = (rig) => rig.app.trackers.store.getState().sightings;
const tile = (rig) => sightings(rig).find(({ type }) => type === 'tile_like');
const isTravelling = (rig) => isTravellingWithYou(tile(rig), rig.app.clock.now());

async function scan(rig, thenWaitMs = 0) {
  rig.app.trackers.startScan();
  await rig.pass(61 * SECOND);
  rig.set({ clockShiftMs: rig.state().clockShiftMs + thenWaitMs });
}

test('flags tags but not the iPhone, counts scans and not packets, and stops by itself', async () => {
  const rig = await startRig();
  await scan(rig);
  expect(
    sightings(rig)
      .map(({ label, count }) => [label, count])
      .sort(),
  ).toEqual([
    ['AirTag', 1],
    ['Tile tag', 1],
  ]);
  expect(rig.held()).toEqual([]);
});

test('an iPhone does not see the AirTag', async () => {
  const rig = await startRig({ phone: 'ios' });
  await scan(rig);
  expect(sightings(rig).map(({ label }) => label)).toEqual(['Tile tag']);
});

test.each([
  ['three scans in three minutes', [0, 0, 0], false],
  ['two scans an hour apart', [HOUR, 0], false],
  ['three scans over eleven minutes', [4 * MINUTE, 4 * MINUTE, 0], true],
  ['two scans days ago and one today', [20 * MINUTE, 72 * HOUR, 0], false],
  ['three scans, days ago', [20 * MINUTE, 20 * MINUTE, 72 * HOUR], false],
])('travelling with you, across launches: %s', async (_, waits, expected) => {
  const rig = await startRig();
  for (const waitMs of waits) {
    await scan(rig, waitMs);
    await rig.relaunch();
  }
  expect(isTravelling(rig)).toBe(expected);
});

test('"Mine/ignore" lasts through scans and launches, and can be undone', async () => {
  const rig = await startRig();
  await scan(rig);
  await rig.app.trackers.setIgnored(tile(rig).deviceId, true);
  await scan(rig, 72 * HOUR);
  await rig.relaunch();
  await scan(rig);
  expect(tile(rig).ignored).toBe(true);
  await rig.app.trackers.setIgnored(tile(rig).deviceId, false);
  expect(tile(rig).ignored).toBe(false);
});

test('time in which the phone cannot listen is not part of the minute', async () => {
  const rig = await startRig();
  rig.app.trackers.startScan();
  await rig.pass(20 * SECOND);
  rig.set({ locked: true });
  await rig.pass(2 * MINUTE);
  rig.set({ locked: false });
  expect(rig.app.trackers.store.getState().scan).toMatchObject({ running: true, listenedMs: 20 * SECOND });
});

test('an AirTag that hangs up has taken the sound command; a tag without one says so', async () => {
  const rig = await startRig();
  const { airTag, earbuds } = rig.household;
  const results = Promise.allSettled(
    [airTag, earbuds].map(({ address }) => rig.app.trackers.playSound(address)),
  );
  await rig.pass(10 * SECOND);
  expect(await results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { message: expect.stringMatching(/cannot ring/) } },
  ]);
  expect([airTag.ringing, rig.held()]).toEqual([true, []]);
});
