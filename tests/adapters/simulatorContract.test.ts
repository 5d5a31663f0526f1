import { setImmediate as nextTurn } from 'node:timers/promises';

import { createGadget, type Gadget } from '@/lib/simulator/gadget';
import { PROFILES, type Profile } from '@/lib/simulator/profiles';
import { deviceIdOn } from '@/lib/simulator/reception';
import { createSimulation } from '@/lib/simulator/simulation';
import { describeBleContract } from './bleContract';
import type { BleHarness, TestCharacteristic } from './bleHarness';

const STEP_MS = 100;

function createSimulatorHarness(profile: Profile): BleHarness {
  const switches = { scanPermission: 'granted' } as const;
  const { world, handset, timeline, launch } = createSimulation({ profile, seed: 1, startMs: 0, switches });
  world.gadgets.forEach((gadget) => (gadget.on = false));
  const gadgets = new Map<string, Gadget>();
  const outboxes = new Map<string, Uint8Array[]>();

  /** A simulated device sends by itself, so each characteristic streams whatever the test has queued. */
  function withOutbox(deviceId: string, characteristic: TestCharacteristic) {
    const outbox: Uint8Array[] = [];
    outboxes.set(`${deviceId} ${characteristic.uuid}`, outbox);
    return { ...characteristic, stream: { everyMs: STEP_MS, next: () => outbox.shift() ?? null } };
  }

  return {
    client: launch().ble,
    place({ address, advert, services, ...traits }) {
      const id = deviceIdOn(profile.system, address);
      const gadget = createGadget({
        ...traits,
        label: address,
        address,
        position: world.position(),
        adverts: [advert],
        services:
          services?.map(({ uuid, characteristics }) => ({
            uuid,
            characteristics: characteristics.map((characteristic) => withOutbox(id, characteristic)),
          })) ?? null,
      });
      gadgets.set(id, gadget);
      world.add(gadget);
      return id;
    },
    setPowered: (id, on) => void (gadgets.get(id).on = on),
    moveTo: (id, address) => void (gadgets.get(id).address = address),
    setBluetooth: (bluetoothOn) => handset.store.setState({ bluetoothOn }),
    notify: (id, uuid, value) => void outboxes.get(`${id} ${uuid}`).push(value),
    isConnected: (id) => gadgets.get(id).connected,
    async pass(durationMs) {
      for (let leftMs = durationMs; leftMs > 0; leftMs -= STEP_MS) {
        timeline.runUntil(timeline.now() + STEP_MS);
        await nextTurn();
      }
    },
  };
}

describe.each(['android10', 'android14', 'ios'] as const)('the simulator as %s', (name) => {
  describeBleContract(PROFILES[name].system.os, () => createSimulatorHarness(PROFILES[name]));
});
