import fc from 'fast-check';
import {
  fromBase64,
  fromHex,
  fromUtf8Bytes,
  toBase64,
  toHex,
  toSpacedHex,
  toUtf8Bytes,
} from '@/lib/protocols/bytes';
import { CHARACTERISTIC, findCharacteristic, SERVICE } from '@/lib/protocols/gatt';
import { fullUuid, shortUuid } from '@/lib/protocols/uuid';
import { QUICK } from './support';

test('hex is upper case and covers only the bytes in view', () => {
  const view = Uint8Array.of(1, 10, 11, 2).subarray(1, 3);
  expect([toHex(view), toSpacedHex(view), toSpacedHex(new Uint8Array())]).toEqual(['0A0B', '0A 0B', '']);
});

test('hex, base64 and UTF-8 round-trip through plain arrays', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.string({ unit: 'grapheme' }), (bytes, text) => {
      expect(fromHex(toHex(bytes))).toStrictEqual(bytes);
      expect(fromBase64(toBase64(bytes))).toStrictEqual(bytes);
      expect(fromUtf8Bytes(toUtf8Bytes(text))).toBe(text);
    }),
    QUICK,
  );
});

test.each([0x180d, '180D', '180d', '0x180D', '0000180D', '0000180D-0000-1000-8000-00805F9B34FB'])(
  'fullUuid expands %s',
  (short) => expect(fullUuid(short)).toBe('0000180d-0000-1000-8000-00805f9b34fb'),
);

test('shortUuid shortens only UUIDs on the Bluetooth base', () => {
  const custom = '0000180d-1111-2222-3333-444444444444';
  expect([fullUuid(0x180d), fullUuid(0xabcd180d), custom].map(shortUuid)).toEqual([
    '180D',
    'ABCD180D',
    custom,
  ]);
});

test('findCharacteristic looks in every service with the UUID, and in no other', () => {
  const level = { key: 3, uuid: CHARACTERISTIC.batteryLevel, properties: [], descriptors: [] };
  const services = [
    { key: 1, uuid: SERVICE.battery, characteristics: [] },
    { key: 2, uuid: SERVICE.battery, characteristics: [level] },
  ];
  expect(findCharacteristic(services, SERVICE.battery, level.uuid)).toBe(level);
  expect(findCharacteristic(services, SERVICE.heartRate, level.uuid)).toBeNull();
});
