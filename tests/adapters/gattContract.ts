import { A_WHILE_MS, after, board, connectBoard, UUID } from './bleFixtures';
import type { BleHarness } from './bleHarness';

/** The part of the BleClient contract that covers an established connection. */
export function describeGattContract(getWorld: () => BleHarness) {
  describe('a connection', () => {
    let world: BleHarness;
    beforeEach(() => {
      world = getWorld();
    });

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
      drop(id);
      await world.pass(10_000);
      expect(onDisconnect).toHaveBeenCalledTimes(1);
      const read = connection.read(keyOf(UUID.setting));
      await expect(after(world, read)).rejects.toMatchObject({ code: 'disconnected' });
    });

    it('fails each subscription once when it drops', async () => {
      const { id, connection, keyOf } = await connectBoard(world);
      const onFailure = jest.fn();
      connection.subscribe(keyOf(UUID.stream), 'notify', jest.fn(), onFailure);
      await world.pass(A_WHILE_MS);
      world.setPowered(id, false);
      await world.pass(10_000);
      expect(onFailure.mock.calls).toEqual([[expect.objectContaining({ code: 'disconnected' })]]);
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
