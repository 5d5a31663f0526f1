import { SECOND, startRig } from '../support/rig';

const matchOf = (rig) => rig.app.search.store.getState().match;
const candidateIds = (rig) => matchOf(rig).candidates.map(({ deviceId }) => deviceId);

async function savedEarbuds() {
  const rig = await startRig();
  const device = await rig.save(rig.household.earbuds);
  return { rig, ...rig.household, start: () => rig.app.search.start(device, 'Pocket Buds') };
}

test('the saved address wins as soon as it is heard, and starts from its own readings', async () => {
  const { rig, earbuds, neighboursBuds, start } = await savedEarbuds();
  neighboursBuds.on = true;
  neighboursBuds.position = rig.world.position();
  rig.world.play(earbuds, [{ atMs: 8 * SECOND, rssi: -90 }]);
  start();
  await rig.pass(7 * SECOND);
  expect(matchOf(rig)).toMatchObject({ by: 'name', deviceId: neighboursBuds.address });
  await rig.pass(8 * SECOND);
  expect(matchOf(rig)).toEqual({ by: 'address', deviceId: earbuds.address, candidates: [] });
  expect(rig.signal().smoothed).toBe(-90);
  expect(rig.app.search.store.getState().bestBar).toBeCloseTo(100 / 6);
});

test('two look-alikes are offered, not blended, and "Not this one" moves to the other', async () => {
  const { rig, earbuds, neighboursBuds, start } = await savedEarbuds();
  neighboursBuds.on = true;
  rig.world.rotateAddress(earbuds);
  start();
  await rig.pass(5 * SECOND);
  expect(rig.signal().state).toBe('waiting');
  expect(candidateIds(rig).sort()).toEqual([earbuds.address, neighboursBuds.address].sort());

  rig.app.search.choose(neighboursBuds.address);
  await rig.pass(2 * SECOND);
  expect(matchOf(rig)).toEqual({ by: 'choice', deviceId: neighboursBuds.address, candidates: [] });
  rig.app.search.ruleOut(neighboursBuds.address);
  expect(rig.signal().state).toBe('waiting');
  await rig.pass(2 * SECOND);
  expect(matchOf(rig)).toMatchObject({ by: 'name', deviceId: earbuds.address });
});

test('a look-alike that was heard alongside the device is only ever offered', async () => {
  const { rig, earbuds, neighboursBuds, start } = await savedEarbuds();
  neighboursBuds.on = true;
  start();
  await rig.pass(5 * SECOND);
  earbuds.on = false;
  await rig.pass(12 * SECOND);
  expect(rig.signal().state).toBe('silent');
  expect(candidateIds(rig)).toEqual([neighboursBuds.address]);
});

test('the same name from another maker does not match', async () => {
  const { rig, earbuds, start } = await savedEarbuds();
  rig.world.rotateAddress(earbuds);
  earbuds.adverts = [{ name: 'Pocket Buds', manufacturerData: [{ companyId: 6, data: Uint8Array.of(1) }] }];
  start();
  await rig.pass(12 * SECOND);
  expect(matchOf(rig)).toEqual({ by: null, deviceId: null, candidates: [] });
});

describe('an unnamed device', () => {
  async function searchingUnnamed() {
    const rig = await startRig();
    const { unnamedBuds } = rig.household;
    unnamedBuds.on = true;
    const device = await rig.search(unnamedBuds);
    await rig.pass(5 * SECOND);
    return { rig, unnamedBuds, device };
  }

  test('that changes its address is offered, and followed only when chosen', async () => {
    const { rig, unnamedBuds } = await searchingUnnamed();
    rig.world.rotateAddress(unnamedBuds);
    await rig.pass(12 * SECOND);
    expect([rig.signal().state, candidateIds(rig)]).toEqual(['silent', [unnamedBuds.address]]);
    rig.app.search.choose(unnamedBuds.address);
    await rig.pass(SECOND);
    expect(rig.signal().state).toBe('live');
  });

  test('is not confused with a similar one that was there all along', async () => {
    const { rig, unnamedBuds } = await searchingUnnamed();
    rig.world.add({ ...unnamedBuds, address: '11:22:33:44:55:66' });
    await rig.pass(5 * SECOND);
    unnamedBuds.on = false;
    await rig.pass(12 * SECOND);
    expect(candidateIds(rig)).toEqual([]);
  });

  test('never matches by its missing name in a later search', async () => {
    const { rig, unnamedBuds, device } = await searchingUnnamed();
    await rig.app.search.stop();
    rig.world.rotateAddress(unnamedBuds);
    rig.app.search.start(device, 'Unnamed');
    await rig.pass(12 * SECOND);
    expect(matchOf(rig)).toEqual({ by: null, deviceId: null, candidates: [] });
  });
});

test('saving twice makes no duplicate, even under a new address, but a second pair is its own', async () => {
  const { rig, earbuds, neighboursBuds } = await savedEarbuds();
  const nicknames = () => rig.rows('SELECT nickname, deviceId FROM saved_devices');
  const device = await rig.pick(earbuds);
  await Promise.all([
    rig.app.saved.save(device, 'Buds', 'other'),
    rig.app.saved.save(device, 'Buds', 'other'),
  ]);
  rig.world.rotateAddress(earbuds);
  await rig.save(earbuds, 'buds');
  neighboursBuds.on = true;
  await rig.save(neighboursBuds, "'); DROP TABLE saved_devices; --");
  expect(nicknames()).toEqual([
    { nickname: 'buds', deviceId: earbuds.address },
    { nickname: "'); DROP TABLE saved_devices; --", deviceId: neighboursBuds.address },
  ]);
});
