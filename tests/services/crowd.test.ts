import { createCrowd } from '@/lib/simulator/gadgets/crowd';

import { SECOND, startRig } from '../support/rig';

test('other devices never change what the Radar draws from, even through a wide scan', async () => {
  async function changesAmong(crowdSize) {
    const rig = await startRig({ phone: 'ios' });
    const { earbuds } = rig.household;
    await rig.search(earbuds);
    rig.world.play(
      earbuds,
      Array.from({ length: 50 }, (_, i) => ({ atMs: i * 200, rssi: -80 + i / 2 })),
    );
    createCrowd(rig.random, crowdSize).forEach(rig.world.add);
    const onChange = jest.fn();
    rig.app.search.store.subscribe(onChange);
    await rig.pass(10 * SECOND);
    return onChange.mock.calls.length;
  }
  const alone = await changesAmong(0);
  expect(alone).toBeGreaterThan(50);
  expect(await changesAmong(500)).toBe(alone);
});
