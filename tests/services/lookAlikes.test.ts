import { encodeAirPods } from '@/lib/protocols/apple';
import { encodeFastPair } from '@/lib/protocols/fastPair';
import { createGadget } from '@/lib/simulator/gadget';
import { DISCOVERABLE, serviceData } from '@/lib/simulator/gadgets/adverts';
import { randomAddress } from '@/lib/simulator/gadgets/crowd';

import { SECOND, startRig } from '../support/rig';

const BATTERY = { left: 80, right: 70, case: 50 };
const OTHER_BATTERY = { left: 30, right: 40, case: 90 };

const airPods = (battery = BATTERY, model = 'AirPods Pro 2') => ({
  manufacturerData: [encodeAirPods({ model, colour: 'white', battery })],
});
const fastPair = (battery = BATTERY) => ({
  flags: DISCOVERABLE,
  serviceData: [encodeFastPair({ filter: new Uint8Array(4), salt: new Uint8Array(2), battery })],
});

const stateOf = (rig) => rig.app.search.store.getState();
const matchOf = (rig) => stateOf(rig).match;
const candidateIds = (rig) => matchOf(rig).candidates.map(({ deviceId }) => deviceId);

async function emptyFlat() {
  const rig = await startRig();
  rig.only();
  return rig;
}

/** A device that is heard four times a second, at one level, in each of these spans of seconds from now. */
function send(rig, advert, rssi, ...spans) {
  const address = randomAddress(rig.random);
  const gadget = createGadget({ label: address, address, position: rig.world.position(), adverts: [advert] });
  rig.world.add(gadget);
  const times = spans.flatMap(([from, to]) =>
    Array.from({ length: (to - from) * 4 }, (_, turn) => from + turn / 4),
  );
  rig.world.play(
    gadget,
    times.map((seconds) => ({ atMs: seconds * SECOND + 1, rssi })),
  );
  return gadget;
}

/** Picks a paired device that has never been heard, as from "On this phone". */
async function searchPaired(rig, name) {
  const pairing = { name, classicAddress: randomAddress(rig.random), category: 'headphones', link: null };
  Object.assign(send(rig, {}, 0), { pairing });
  const picker = rig.app.createPicker('earbuds');
  const close = picker.listen();
  await rig.pass(0);
  picker.pick(picker.store.getState().sections[0].rows.find(({ title }) => title === name));
  close();
}

/** Searches for a device of this kind whose address is no longer in use. */
async function searchUnderNewAddress(rig, advert) {
  const device = await rig.pick(send(rig, advert, -60, [0, 1]));
  await rig.pass(SECOND);
  await rig.relaunch();
  rig.app.search.start(device, 'It');
}

describe('a paired device that has never been heard', () => {
  test('is not taken for its maker’s phones', async () => {
    const rig = await emptyFlat();
    send(rig, serviceData(0xfd69, '03'.padEnd(28, '0')), -50, [0, 15]);
    await searchPaired(rig, 'Galaxy Buds3 Pro (1A2B)');
    await rig.pass(13 * SECOND);
    expect(candidateIds(rig)).toEqual([]);
  });

  test.each([
    ['Pixel Buds Pro', true],
    ['Sam’s AirPods Pro', false],
    ['WF-1000XM5', false],
  ])('%s may be nameless Fast Pair earbuds: %s', async (name, mayBe) => {
    const rig = await emptyFlat();
    const buds = send(rig, fastPair(), -60, [0, 10]);
    await searchPaired(rig, name);
    await rig.pass(6 * SECOND);
    expect(candidateIds(rig)).toEqual(mayBe ? [buds.address] : []);
  });

  test('is offered its own line before stronger AirPods of another', async () => {
    const rig = await emptyFlat();
    const other = send(rig, airPods(BATTERY, 'AirPods 4'), -50, [0, 10]);
    const pro = send(rig, airPods(), -80, [0, 10]);
    await searchPaired(rig, 'Sam’s AirPods Pro');
    await rig.pass(6 * SECOND);
    expect(candidateIds(rig)).toEqual([pro.address, other.address]);
  });
});

describe('the offer', () => {
  test('comes whole, with the strongest first, though a faint one was heard first', async () => {
    const rig = await emptyFlat();
    await searchUnderNewAddress(rig, fastPair());
    const faint = send(rig, fastPair(OTHER_BATTERY), -90, [0, 10]);
    const near = send(rig, fastPair(), -60, [1, 10]);
    for (let step = 0; step < 40 && candidateIds(rig).length === 0; step += 1) await rig.pass(250);
    expect(candidateIds(rig)).toEqual([near.address, faint.address]);
  });

  test('puts earbuds before a stronger device that may be a speaker', async () => {
    const rig = await emptyFlat();
    await searchUnderNewAddress(rig, fastPair());
    const speaker = send(rig, fastPair(null), -50, [0, 10]);
    const buds = send(rig, fastPair(), -80, [0, 10]);
    await rig.pass(5 * SECOND);
    expect(candidateIds(rig)).toEqual([buds.address, speaker.address]);
  });

  test('is ordered afresh after "Not mine", by what the walk has shown', async () => {
    const rig = await emptyFlat();
    await searchUnderNewAddress(rig, fastPair());
    const [first, second, third] = [-70, -75, -80].map((rssi) => send(rig, fastPair(), rssi, [0, 5]));
    await rig.pass(5 * SECOND);
    rig.app.search.choose(first.address);
    for (const [gadget, rssi] of [
      [first, -80],
      [second, -85],
      [third, -55],
    ])
      rig.world.play(
        gadget,
        Array.from({ length: 40 }, (_, turn) => ({ atMs: turn * 250, rssi })),
      );
    await rig.pass(9 * SECOND);
    rig.app.search.ruleOut(first.address);
    expect(candidateIds(rig)).toEqual([third.address, second.address]);
  });

  test('does not come back at a short gap in the chosen one’s signal', async () => {
    const rig = await emptyFlat();
    await searchUnderNewAddress(rig, fastPair());
    const chosen = send(rig, fastPair(), -80, [0, 6], [14, 20]);
    send(rig, fastPair(OTHER_BATTERY), -80, [0, 20]);
    await rig.pass(5 * SECOND);
    rig.app.search.choose(chosen.address);
    await rig.pass(7 * SECOND);
    expect(matchOf(rig)).toMatchObject({ by: 'choice', candidates: [] });
  });

  test('has a device again that only seemed to continue one that was ruled out', async () => {
    const rig = await emptyFlat();
    await searchUnderNewAddress(rig, fastPair());
    const theirs = send(rig, fastPair(), -80, [0, 6], [12, 20]);
    const mine = send(rig, fastPair(), -80, [6, 20]);
    await rig.pass(5 * SECOND);
    rig.app.search.ruleOut(theirs.address);
    await rig.pass(10 * SECOND);
    expect(matchOf(rig).candidates).toMatchObject([{ deviceId: mine.address, originId: mine.address }]);
  });

  test('is not held up by a look-alike that was heard only once', async () => {
    const rig = await emptyFlat();
    await searchUnderNewAddress(rig, fastPair());
    send(rig, fastPair(), -85, [0, 0.25]);
    const mine = send(rig, fastPair(), -80, [1, 10]);
    await rig.pass(6 * SECOND);
    expect(candidateIds(rig)).toContain(mine.address);
  });
});

describe('a handover', () => {
  test.each([
    ['a like device at a good level is trusted', -70, fastPair(), 'handover'],
    ['a like device at the edge of range is only a guess', -90, fastPair(), 'likeness'],
    ['a device that does not show its kind is only a guess', -70, fastPair(null), 'likeness'],
    ['a device with other batteries is none', -70, fastPair(OTHER_BATTERY), 'address'],
  ])('to %s', async (_, rssi, advert, by) => {
    const rig = await emptyFlat();
    const mine = send(rig, fastPair(), rssi, [0, 6]);
    send(rig, advert, rssi, [6, 15]);
    await rig.search(mine);
    await rig.pass(12 * SECOND);
    expect(matchOf(rig).by).toBe(by);
  });

  test('is taken back when the address before it is heard again', async () => {
    const rig = await emptyFlat();
    const first = send(rig, fastPair(), -70, [0, 5]);
    const second = send(rig, fastPair(), -70, [5, 12], [18, 25]);
    const theirs = send(rig, fastPair(), -70, [12, 25]);
    await rig.search(first);
    await rig.pass(16 * SECOND);
    expect(matchOf(rig).deviceId).toBe(theirs.address);
    await rig.pass(4 * SECOND);
    expect(matchOf(rig)).toMatchObject({ by: 'handover', deviceId: second.address });
  });
});

describe('AirPods', () => {
  test('keep their trail through a gap in one bud’s signal, and go on with the other in a long one', async () => {
    const rig = await emptyFlat();
    const left = send(rig, airPods(), -70, [0, 5], [9, 12], [22, 25]);
    const right = send(rig, airPods(), -70, [0, 25]);
    await rig.search(left);
    await rig.pass(8 * SECOND);
    expect(matchOf(rig)).toMatchObject({ by: 'address', track: 0 });
    await rig.pass(12 * SECOND);
    expect(matchOf(rig)).toMatchObject({ by: 'likeness', deviceId: right.address, track: 0 });
    await rig.pass(3 * SECOND);
    expect(matchOf(rig)).toMatchObject({ by: 'address', track: 0 });
  });

  test('are not swapped back and forth while both buds are silent', async () => {
    const rig = await emptyFlat();
    const left = send(rig, airPods(), -70, [0, 5]);
    send(rig, airPods(), -70, [0, 5]);
    await rig.search(left);
    await rig.pass(16 * SECOND);
    expect(matchOf(rig)).toMatchObject({ by: 'address', track: 0 });
  });
});
