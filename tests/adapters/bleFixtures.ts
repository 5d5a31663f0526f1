import { fullUuid } from '@/lib/protocols/uuid';
import type { BleFailure, Connection, Packet, ScanFilter } from '@/types/ble';
import type { BleHarness, TestDevice } from './bleHarness';

export const UUID = {
  service: fullUuid('ffe0'),
  fastPair: fullUuid('fe2c'),
  twin: fullUuid('ffe1'),
  setting: fullUuid('ffe2'),
  stream: fullUuid('ffe3'),
  readOnly: fullUuid('ffe4'),
  secret: fullUuid('ffe5'),
  description: fullUuid('2901'),
};

export const earbuds = (): TestDevice => ({
  address: 'C0:11:22:33:44:01',
  advert: {
    name: 'Gym buds',
    txPower: -8,
    manufacturerData: [{ companyId: 0x012d, data: Uint8Array.of(1, 2, 3) }],
    serviceData: [{ uuid: UUID.fastPair, data: Uint8Array.of(9, 8, 7) }],
  },
});

export const board = (): TestDevice => ({
  address: 'C0:11:22:33:44:02',
  advert: { name: 'Board', serviceUuids: [UUID.service] },
  services: [
    {
      uuid: UUID.service,
      characteristics: [
        { uuid: UUID.twin, properties: ['read'], value: Uint8Array.of(1) },
        { uuid: UUID.twin, properties: ['read'], value: Uint8Array.of(2) },
        {
          uuid: UUID.setting,
          properties: ['read', 'write', 'writeWithoutResponse'],
          value: Uint8Array.of(0),
          descriptors: [{ uuid: UUID.description, value: Uint8Array.of(0x48, 0x69) }],
        },
        { uuid: UUID.stream, properties: ['notify', 'indicate'] },
        { uuid: UUID.readOnly, properties: ['write'], refusal: 'writeNotPermitted' },
        { uuid: UUID.secret, properties: ['read'], refusal: 'insufficientAuthentication' },
      ],
    },
  ],
});

/** Long enough for a connection, an operation or a few adverts on any harness. */
export const A_WHILE_MS = 3000;

export function startScan({ client }: BleHarness, filters: ScanFilter[] = [], extended = true) {
  const packets: Packet[] = [];
  const failures: BleFailure[] = [];
  const started = client.startScan({
    filters,
    mode: 'lowLatency',
    extended,
    onPacket: (packet) => packets.push(packet),
    onFailure: (failure) => failures.push(failure),
  });
  return {
    started,
    packets,
    heard: () => [...new Set(packets.map(({ deviceId }) => deviceId))].sort(),
    failureCodes: () => failures.map(({ code }) => code),
  };
}

/** Lets time pass, then gives the promise's outcome. */
export async function after<T>(
  harness: BleHarness,
  promise: Promise<T>,
  durationMs = A_WHILE_MS,
): Promise<T> {
  promise.catch(() => undefined);
  await harness.pass(durationMs);
  return Promise.race([promise, Promise.reject(new Error('Still pending'))]);
}

export function startConnect(
  { client }: BleHarness,
  deviceId: string,
  timeoutMs: number | null = 10_000,
  isSpeculative = false,
) {
  const onDisconnect = jest.fn();
  return { ...client.connect(deviceId, { timeoutMs, isSpeculative, onDisconnect }), onDisconnect };
}

export async function connectBoard(harness: BleHarness) {
  const id = harness.place(board());
  const attempt = startConnect(harness, id);
  const connection: Connection = await after(
    harness,
    attempt.ready.then((link) => link.discover()),
  );
  const characteristics = connection.services.flatMap((service) => service.characteristics);
  const keyOf = (uuid: string) => characteristics.find((characteristic) => characteristic.uuid === uuid).key;
  return { ...attempt, id, connection, characteristics, keyOf };
}
