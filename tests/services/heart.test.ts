import { encodeHeartRate } from '@/lib/protocols/heartRate';

import { MINUTE, PHONES, SECOND, startRig } from '../support/rig';

const beat = (bpm, contact = true) => encodeHeartRate({ bpm, contact, energyKj: 7, rrMs: [500] });
const storedSamples = (rig) => rig.rows('SELECT COUNT(*) AS n FROM hr_samples')[0].n;

async function recording(options?, script?) {
  const rig = await startRig(options);
  const { strap } = rig.household;
  rig.only(strap, rig.household.earbuds);
  if (script) strap.services[0].characteristics[0].stream.next = () => script.shift() ?? null;
  rig.app.heart.connect({ deviceId: rig.idOf(strap), name: 'Chest Strap' });
  rig.app.heart.start();
  await rig.pass(500);
  return { rig, strap, state: () => rig.app.heart.store.getState() };
}

test.each(PHONES)(
  'records with the screen off, pauses when the strap is lost, and resumes: %s',
  async (phone) => {
    const { rig, strap, state } = await recording({ phone });
    rig.set({ locked: true });
    await rig.pass(5 * MINUTE);
    expect(storedSamples(rig)).toBeGreaterThanOrEqual(297);
    strap.on = false;
    await rig.pass(MINUTE);
    expect([state().session.state, state().pulse.state === 'beating']).toEqual(['paused_lost', false]);
    strap.on = true;
    await rig.pass(6 * SECOND);
    expect(state().session.state).toBe('running');
    await rig.app.heart.stop();
    await rig.pass(SECOND);
    expect(rig.held()).toEqual([]);
  },
);

test('zero BPM and lost contact stay out of the figures, and silence leaves no frozen number', async () => {
  const { rig, state } = await recording({}, [
    beat(140),
    beat(0),
    beat(0),
    beat(60, false),
    Uint8Array.of(0),
    beat(142),
  ]);
  await rig.pass(6 * SECOND);
  expect(state().pulse).toEqual({ state: 'beating', bpm: 142 });
  expect(state().session).toMatchObject({ min: 140, max: 142, avg: 141 });
  await rig.pass(5 * SECOND);
  expect(state().pulse).toEqual({ state: 'silent' });
  expect(rig.rows('SELECT bpm, rr FROM hr_samples')).toEqual([
    { bpm: 140, rr: '[500]' },
    { bpm: 142, rr: '[500]' },
  ]);
});

test('runs beside a watch, and each outlives the other', async () => {
  const { rig, state } = await recording();
  const device = await rig.save(rig.household.earbuds);
  rig.household.earbuds.on = false;
  rig.app.watch.start(device);
  await rig.pass(SECOND);
  rig.set({ locked: true });
  await rig.pass(35 * MINUTE);
  expect([rig.state().notes[0].title, rig.state().notice.title]).toEqual(['Not found', 'Heart session']);
  expect(rig.timeline.now() - state().recent.at(-1).t).toBeLessThanOrEqual(SECOND);
});

test('a killed app loses at most five seconds, and offers the session', async () => {
  const { rig, state } = await recording();
  await rig.pass(61_300);
  const killedAt = rig.timeline.now();
  await rig.relaunch();
  const [session] = state().past;
  expect(session).toMatchObject({ state: 'stopped', saved: false, avg: expect.any(Number) });
  expect(killedAt - session.endedAt).toBeLessThanOrEqual(5 * SECOND);
  await rig.app.heart.save(session.id);
  await rig.relaunch();
  expect(state().past).toEqual([{ ...session, saved: true }]);
  await rig.app.heart.remove(session.id);
  expect([state().past, storedSamples(rig)]).toEqual([[], 0]);
});

test('samples that could not be stored are reported, kept and stored by "Save session"', async () => {
  const { rig, state } = await recording();
  rig.diskFull = true;
  await rig.pass(20 * SECOND);
  await rig.app.heart.stop();
  expect(rig.app.problems.store.getState().message).toMatch(/could not be stored.*disk is full/);
  rig.diskFull = false;
  await rig.app.heart.save(state().past[0].id);
  expect([storedSamples(rig), state().past[0].saved]).toEqual([20, true]);
});

test('a chart has a gap where the strap was away', async () => {
  const { rig, state } = await recording({}, [
    ...Array(10).fill(beat(100)),
    ...Array(10).fill(null),
    ...Array(10).fill(beat(150)),
  ]);
  await rig.pass(30 * SECOND);
  await rig.app.heart.stop();
  const values = (await rig.app.heart.chartOf(state().past[0])).map(({ value }) => value);
  expect([...new Set(values)]).toEqual([100, null, 150]);
});
