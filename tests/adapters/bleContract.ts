import { parseAdvert } from '@/lib/protocols/advert';
import { fromBase64 } from '@/lib/protocols/bytes';
import type { ScanFilter } from '@/types/ble';
import {
  A_WHILE_MS,
  after,
  board,
  connectBoard,
  earbuds,
  startConnect,
  startScan,
  UUID,
} from './bleFixtures';
import type { BleHarness } from './bleHarness';
import { describeGattContract } from './gattContract';
import { describeLimitsContract } from './bleLimitsContract';

const EARBUD_FILTERS: ScanFilter[] = [
  { by: 'address', address: earbuds().address },
  { by: 'name', name: 'Gym buds' },
  { by: 'manufacturer', manufacturerId: 0x012d },
  { by: 'serviceData', uuid: UUID.fastPair },
];

/** What types/ble.ts promises, for every BleClient. */
export function describeBleContract(os: 'android' | 'ios', createHarness: () => BleHarness) {
  let world: BleHarness;
  beforeEach(() => {
    world = createHarness();
  });

  describe('the radio', () => {
    it('reports its state, then each change, until cancelled', async () => {
      const states = [];
      const cancel = world.client.onRadioState((state) => states.push(state));
      for (const on of [false, true]) {
        await world.pass(A_WHILE_MS);
        world.setBluetooth(on);
      }
      await world.pass(A_WHILE_MS);
      cancel();
      world.setBluetooth(false);
      await world.pass(A_WHILE_MS);
      expect(states).toEqual(['on', 'off', 'on']);
    });
  });

  describe('a scan', () => {
    it('delivers each device again and again, with what it advertises', async () => {
      const ids = [world.place(earbuds()), world.place(board())];
      const scan = startScan(world);
      await after(world, scan.started);
      const [buds, boards] = ids.map((id) => scan.packets.filter(({ deviceId }) => deviceId === id));
      expect(buds.length).toBeGreaterThan(3);
      expect(buds[0].rssi).toBeLessThan(0);
      expect([buds[0].connectable, boards[0].connectable]).toEqual([false, true]);
      expect(parseAdvert(fromBase64(buds[0].payload))).toMatchObject(earbuds().advert);
      expect(parseAdvert(fromBase64(boards[0].payload))).toMatchObject(board().advert);
    });

    it('filters by service UUID, which service data does not satisfy', async () => {
      world.place(earbuds());
      const boardId = world.place(board());
      const scan = startScan(world, [
        { by: 'serviceUuid', uuid: UUID.fastPair },
        { by: 'serviceUuid', uuid: UUID.service },
      ]);
      await world.pass(A_WHILE_MS);
      expect(scan.heard()).toEqual([boardId]);
    });

    it.each(EARBUD_FILTERS)(`${os === 'ios' ? 'ignores' : 'obeys'} a filter by $by`, async (filter) => {
      const ids = [world.place(earbuds()), world.place(board())];
      const scan = startScan(world, [filter]);
      await world.pass(A_WHILE_MS);
      expect(scan.heard()).toEqual(os === 'ios' ? ids.sort() : [ids[0]]);
    });

    it('takes filters of different kinds as alternatives', async () => {
      const ids = [world.place(earbuds()), world.place(board())];
      world.place({ address: 'C0:11:22:33:44:03', advert: { name: 'Kettle' } });
      const scan = startScan(world, [EARBUD_FILTERS[1], { by: 'serviceUuid', uuid: UUID.service }]);
      await world.pass(A_WHILE_MS);
      expect(scan.heard()).toEqual(os === 'ios' ? [ids[1]] : ids.sort());
    });

    it('delivers nothing after a stop, even to a scan that had not yet started', async () => {
      world.place(earbuds());
      const first = startScan(world);
      void world.client.stopScan();
      const second = startScan(world);
      await world.pass(A_WHILE_MS);
      const heardCount = second.packets.length;
      const stopped = world.client.stopScan();
      world.setBluetooth(false);
      await after(world, stopped);
      expect(heardCount).toBeGreaterThan(0);
      expect([first.packets.length, second.packets.length]).toEqual([0, heardCount]);
      expect([...first.failureCodes(), ...second.failureCodes()]).toEqual([]);
    });

    it('fails through its request, not its promise, when Bluetooth is off', async () => {
      world.setBluetooth(false);
      const scan = startScan(world);
      await after(world, scan.started);
      expect(scan.failureCodes()).toEqual(['bluetoothOff']);
    });

    it('ends when Bluetooth goes off, and has to be started again', async () => {
      const id = world.place(earbuds());
      const first = startScan(world);
      await world.pass(A_WHILE_MS);
      world.setBluetooth(false);
      await world.pass(A_WHILE_MS);
      const heardCount = first.packets.length;
      world.setBluetooth(true);
      await world.pass(A_WHILE_MS);
      const second = startScan(world);
      await world.pass(A_WHILE_MS);
      expect(first.failureCodes()).toEqual(['bluetoothOff']);
      expect(first.packets).toHaveLength(heardCount);
      expect(second.heard()).toEqual([id]);
    });
  });

  describe('an attempt to connect', () => {
    function placeSwitchedOff() {
      const id = world.place(board());
      world.setPowered(id, false);
      return id;
    }

    it('fails at its timeout, and does not connect later', async () => {
      const id = placeSwitchedOff();
      const attempt = startConnect(world, id, 5000);
      await expect(after(world, attempt.ready, 4000)).rejects.toThrow('Still pending');
      await expect(after(world, attempt.ready, 2000)).rejects.toMatchObject({ code: 'connectFailed' });
      world.setPowered(id, true);
      await world.pass(A_WHILE_MS);
      expect(world.isConnected(id)).toBe(false);
      expect(attempt.onDisconnect).not.toHaveBeenCalled();
    });

    it('waits for the device when it has no timeout', async () => {
      const id = placeSwitchedOff();
      const attempt = startConnect(world, id, null);
      await world.pass(60_000);
      world.setPowered(id, true);
      await after(world, attempt.ready);
      expect(world.isConnected(id)).toBe(true);
    });

    it('says when Bluetooth is off', async () => {
      world.setBluetooth(false);
      const attempt = startConnect(world, world.place(board()));
      await expect(after(world, attempt.ready)).rejects.toMatchObject({ code: 'bluetoothOff' });
    });

    it.each([0, 1000])('is cancelled by a close after %d ms', async (waitMs) => {
      const id = placeSwitchedOff();
      const attempt = startConnect(world, id, null);
      if (waitMs > 0) await world.pass(waitMs);
      attempt.close();
      world.setPowered(id, true);
      await expect(after(world, attempt.ready)).rejects.toMatchObject({ code: 'cancelled' });
      expect(world.isConnected(id)).toBe(false);
    });

    it('may follow a close at once', async () => {
      const first = await connectBoard(world);
      first.close();
      const second = startConnect(world, first.id);
      await after(world, second.ready);
      first.close();
      await world.pass(A_WHILE_MS);
      expect(world.isConnected(first.id)).toBe(true);
      expect(first.onDisconnect).not.toHaveBeenCalled();
      expect(second.onDisconnect).not.toHaveBeenCalled();
    });
  });

  describeGattContract(() => world);
  describeLimitsContract(os, () => world);
}
