import { toHex, toUtf8Bytes } from '@/lib/protocols/bytes';
import { CHARACTERISTIC, DESCRIPTOR, SERVICE } from '@/lib/protocols/gatt';
import { encodeHeartRate } from '@/lib/protocols/heartRate';
import { FIND_MY_SOUND } from '@/lib/protocols/soundCommands';
import type { Uuid } from '@/types/ble';

import type { SimCharacteristic, SimService } from '../gadget';

export const battery = (percent: number): SimService => ({
  uuid: SERVICE.battery,
  characteristics: [
    { uuid: CHARACTERISTIC.batteryLevel, properties: ['read'], value: Uint8Array.of(percent) },
  ],
});

export const immediateAlert = (): SimService => ({
  uuid: SERVICE.immediateAlert,
  characteristics: [
    {
      uuid: CHARACTERISTIC.alertLevel,
      properties: ['writeWithoutResponse'],
      onWrite: ([level], { gadget }) => (gadget.ringing = level !== 0),
    },
  ],
});

/** A pulse that climbs and falls over about two and a half minutes. */
function beatAt(now: number): Uint8Array {
  const bpm = Math.round(128 + 26 * Math.sin(now / 24_000) + 2 * Math.sin(now / 1700));
  return encodeHeartRate({ bpm, contact: true, energyKj: 120, rrMs: [60_000 / bpm, 60_000 / (bpm + 1)] });
}

export const heartRate = (): SimService => ({
  uuid: SERVICE.heartRate,
  characteristics: [
    {
      uuid: CHARACTERISTIC.heartRateMeasurement,
      properties: ['notify'],
      stream: { everyMs: 1000, next: ({ now }) => beatAt(now) },
    },
  ],
});

export const airTagSound = (): SimService => ({
  uuid: '7dfc9000-7d1c-4951-86aa-8d9728f8d66c',
  characteristics: [
    {
      uuid: '7dfc9001-7d1c-4951-86aa-8d9728f8d66c',
      properties: ['write'],
      onWrite([command], { gadget, hangUp }) {
        gadget.ringing = command === 0xaf;
        hangUp();
      },
    },
  ],
});

export const findMySound = (): SimService => ({
  uuid: FIND_MY_SOUND.serviceUuid,
  characteristics: [
    {
      uuid: FIND_MY_SOUND.characteristicUuid,
      properties: ['write', 'notify'],
      onWrite: (command, { gadget }) => (gadget.ringing = toHex(command) === toHex(FIND_MY_SOUND.start)),
    },
  ],
});

const boardUuid = (index: number): Uuid => `b0a4d00${index}-52c1-4e7b-9a35-6f1d2c8e4b10`;
export const BOARD_SERVICE = boardUuid(0);

function described(description: string, characteristic: SimCharacteristic): SimCharacteristic {
  const descriptors = [{ uuid: DESCRIPTOR.userDescription, value: toUtf8Bytes(description) }];
  if (characteristic.stream)
    descriptors.push({ uuid: DESCRIPTOR.clientConfiguration, value: new Uint8Array(2) });
  return { ...characteristic, descriptors };
}

const text = (uuid: Uuid, value: string): SimCharacteristic => ({
  uuid,
  properties: ['read'],
  value: toUtf8Bytes(value),
});

/** One of everything that the inspector can meet, including two characteristics with one UUID. */
export function devBoardServices(): SimService[] {
  let count = 0;
  return [
    {
      uuid: BOARD_SERVICE,
      characteristics: [
        described('Serial number', {
          uuid: boardUuid(1),
          properties: ['read'],
          value: Uint8Array.of(0x34, 0x12),
        }),
        described('Scratch pad', {
          uuid: boardUuid(2),
          properties: ['read', 'write', 'writeWithoutResponse'],
          value: toUtf8Bytes('hello'),
        }),
        described('Counter', {
          uuid: boardUuid(3),
          properties: ['notify', 'indicate'],
          stream: { everyMs: 500, next: () => new Uint8Array(Uint32Array.of(++count).buffer) },
        }),
        ...[21.5, -3.25].map((celsius, index) =>
          described(`Thermometer ${index + 1}`, {
            uuid: boardUuid(4),
            properties: ['read'],
            value: new Uint8Array(Float32Array.of(celsius).buffer),
          }),
        ),
        described('Locked setting', {
          uuid: boardUuid(5),
          properties: ['write'],
          refusal: 'writeNotPermitted',
        }),
        described('Secret', {
          uuid: boardUuid(6),
          properties: ['read'],
          refusal: 'insufficientAuthentication',
        }),
      ],
    },
    battery(87),
    {
      uuid: SERVICE.deviceInformation,
      characteristics: [
        text(CHARACTERISTIC.manufacturerName, 'Simulated Devices'),
        text(CHARACTERISTIC.modelNumber, 'Board 1'),
        text(CHARACTERISTIC.firmwareRevision, '1.4.2'),
      ],
    },
  ];
}
