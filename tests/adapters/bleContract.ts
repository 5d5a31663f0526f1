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

  describe('a connection', () => {
    it('lists the attributes, and knows its MTU and signal', async () => {
      const { connection, characteristics } = await connectBoard(world);
      const summarise = (list) => list.map(({ uuid, properties }) => ({ uuid, properties }));
      expect(connection.services.map(({ uuid }) => uuid)).toEqual([UUID.service]);
      expect(summarise(characteristics)).toEqual(summarise(board().services[0].characteristics));
      expect(connection.mtu).toBeGreaterThan(23);
      expect(await after(world, connection.readRssi())).toBeLessThan(0);
    });

    it('tells apart characteristics that share a UUID, and reads descriptors', async () => {
      const { connection, characteristics } = await connectBoard(world);
      const descriptor = characteristics[2].descriptors.find(({ uuid }) => uuid === UUID.description);
      expect([...(await after(world, connection.read(characteristics[0].key)))]).toEqual([1]);
      expect([...(await after(world, connection.read(characteristics[1].key)))]).toEqual([2]);
      expect([...(await after(world, connection.readDescriptor(descriptor.key)))]).toEqual([0x48, 0x69]);
    });

    it.each(['write', 'writeWithoutResponse'] as const)('changes a value by %s', async (kind) => {
      const { connection, keyOf } = await connectBoard(world);
      await after(world, connection.write(keyOf(UUID.setting), Uint8Array.of(0x0a, 0xff), kind));
      expect([...(await after(world, connection.read(keyOf(UUID.setting))))]).toEqual([0x0a, 0xff]);
    });

    it('passes on the reason for a refusal', async () => {
      const { connection, keyOf } = await connectBoard(world);
      const write = connection.write(keyOf(UUID.readOnly), Uint8Array.of(1), 'write');
      await expect(after(world, write)).rejects.toMatchObject({ code: 'writeNotPermitted' });
      const read = connection.read(keyOf(UUID.secret));
      await expect(after(world, read)).rejects.toMatchObject({ code: 'insufficientAuthentication' });
    });

    it.each(['notify', 'indicate'] as const)('delivers values by %s until cancelled', async (kind) => {
      const { id, connection, keyOf } = await connectBoard(world);
      const values = [];
      const onFailure = jest.fn();
      const cancel = connection.subscribe(
        keyOf(UUID.stream),
        kind,
        (value) => values.push(...value),
        onFailure,
      );
      for (const value of [1, 2, 3]) {
        await world.pass(A_WHILE_MS);
        if (value === 3) cancel();
        world.notify(id, UUID.stream, Uint8Array.of(value));
      }
      await world.pass(A_WHILE_MS);
      expect(values).toEqual([1, 2]);
      expect(onFailure).not.toHaveBeenCalled();
    });

    it.each([
      ['the device goes off', (id: string) => world.setPowered(id, false)],
      ['Bluetooth goes off', () => world.setBluetooth(false)],
    ])('reports a drop once when %s, and fails what follows', async (_, drop) => {
      const { id, connection, keyOf, onDisconnect } = await connectBoard(world);
      const onFailure = jest.fn();
      connection.subscribe(keyOf(UUID.stream), 'notify', jest.fn(), onFailure);
      await world.pass(A_WHILE_MS);
      drop(id);
      await world.pass(10_000);
      expect(onDisconnect).toHaveBeenCalledTimes(1);
      expect(onFailure.mock.calls).toEqual([[expect.objectContaining({ code: 'disconnected' })]]);
      const read = connection.read(keyOf(UUID.setting));
      await expect(after(world, read)).rejects.toMatchObject({ code: 'disconnected' });
    });

    it('ends quietly when closed', async () => {
      const { id, connection, keyOf, close, onDisconnect } = await connectBoard(world);
      const onFailure = jest.fn();
      connection.subscribe(keyOf(UUID.stream), 'notify', jest.fn(), onFailure);
      await world.pass(A_WHILE_MS);
      close();
      await expect(after(world, connection.readRssi())).rejects.toMatchObject({ code: 'disconnected' });
      expect(world.isConnected(id)).toBe(false);
      expect(onDisconnect).not.toHaveBeenCalled();
      expect(onFailure).not.toHaveBeenCalled();
    });
  });
}
