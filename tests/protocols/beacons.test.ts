import fc from 'fast-check';
import { encodeAdvert, parseAdvert } from '@/lib/protocols/advert';
import { encodeBeacon, parseBeacons } from '@/lib/protocols/beacons';
import { describeBeacon } from '@/lib/protocols/beaconText';
import { toHex } from '@/lib/protocols/bytes';
import { advertOf, int8, QUICK, uint16 } from './support';

const ID = 'a0a1a2a3a4a5a6a7a8a9aaabacadaeaf 0102 0304 c4';
const FIELDS = { uuid: 'a0a1a2a3-a4a5-a6a7-a8a9-aaabacadaeaf', major: 258, minor: 772, txPower: -60 };
const beaconsIn = (...structures) => parseBeacons(advertOf(...structures));

test('finds frames in every structure, whatever lies around them', () => {
  expect(
    beaconsIn(
      'ff 5900 01',
      `ff 4c00 0215 ${ID}`,
      `ff 3412 beac ${ID} 00`,
      'ff 4c00 10',
      '16 aafe 10 ec 01 61 02 62',
    ),
  ).toEqual([
    { type: 'iBeacon', ...FIELDS },
    { type: 'altBeacon', ...FIELDS },
    { type: 'eddystoneUrl', url: 'https://www.a.edu/b', txPower: -20 },
  ]);
});

test.each(['', '0000'])('reads an Eddystone-UID that ends in "%s"', (reserved) => {
  expect(beaconsIn(`16 aafe 00 f0 A0A1A2A3A4A5A6A7A8A9 B0B1B2B3B4B5 ${reserved}`)).toEqual([
    { type: 'eddystoneUid', namespace: 'a0a1a2a3a4a5a6a7a8a9', instance: 'b0b1b2b3b4b5', txPower: -16 },
  ]);
});

test('TLM temperature is signed and its counters are not', () => {
  expect(beaconsIn('16 aafe 2000 0c80 f000 ffffffff 80000000')).toEqual([
    { type: 'eddystoneTlm', battMv: 3200, tempC: -16, advCount: 2 ** 32 - 1, secCount: 2 ** 31 },
  ]);
});

test('unsupported TLM values are null', () => {
  expect(beaconsIn('16 aafe 2000 0000 8000 00000001 00000002')).toMatchObject([
    { battMv: null, tempC: null },
  ]);
});

test.each([
  ['a Find Hub frame', `16 aafe 40 ${'00'.repeat(20)}`],
  ['a separated Find Hub frame', `16 aafe 41 ${'00'.repeat(20)}`],
  ['encrypted TLM', `16 aafe 2001 ${'00'.repeat(16)}`],
  ['an EID frame', `16 aafe 30 ${'00'.repeat(9)}`],
  ['a cut-off UID', `16 aafe 00 ${'00'.repeat(16)}`],
  ['a cut-off TLM', `16 aafe 2000 ${'00'.repeat(11)}`],
  ['a URL with a reserved byte', '16 aafe 10 00 03 61 20'],
  ['a URL with an unknown scheme', '16 aafe 10 00 04 61'],
  ['an empty URL', '16 aafe 10 00 03'],
  ['an overlong URL', `16 aafe 10 00 03 ${'61'.repeat(18)}`],
  ['an Eddystone layout on another service', '16 abfe 10 00 03 61'],
  ['an iBeacon layout from another company', `ff 5900 0215 ${ID}`],
  ['a cut-off iBeacon', `ff 4c00 0215 ${ID.slice(0, -2)}`],
  ['a cut-off AltBeacon', `ff 3412 beac ${ID}`],
])('%s is not a beacon', (_, structure) => expect(beaconsIn(structure)).toEqual([]));

test('every frame round-trips through an advert', () => {
  const hexOf = (length) =>
    fc.uint8Array({ minLength: length, maxLength: length }).map((b) => toHex(b).toLowerCase());
  const uint32 = fc.integer({ min: 0, max: 2 ** 32 - 1 });
  const frames = fc.oneof(
    fc.record({
      type: fc.constantFrom('iBeacon', 'altBeacon'),
      uuid: fc.uuid(),
      major: uint16,
      minor: uint16,
      txPower: int8,
    }),
    fc.record({ type: fc.constant('eddystoneUid'), namespace: hexOf(10), instance: hexOf(6), txPower: int8 }),
    fc.record({
      type: fc.constant('eddystoneUrl'),
      url: fc.stringMatching(/^https?:\/\/(www\.)?[a-z]{1,8}\.(com|info|gov|uk)\/?[A-Z#]{0,5}$/),
      txPower: int8,
    }),
    fc.record({
      type: fc.constant('eddystoneTlm'),
      battMv: fc.option(fc.integer({ min: 1, max: 0xffff })),
      tempC: fc.option(fc.integer({ min: -0x7fff, max: 0x7fff }).map((steps) => steps / 256)),
      advCount: uint32,
      secCount: uint32,
    }),
  );
  fc.assert(
    fc.property(frames, (frame) => {
      expect(parseBeacons(parseAdvert(encodeAdvert({ flags: 6, ...encodeBeacon(frame) })))).toEqual([frame]);
    }),
    QUICK,
  );
});

test.each([
  ['ftp://a.com', 'http://'],
  ['https://a.com/b c', 'without spaces'],
  ['https://example.com/a-very-long-path', '17 bytes'],
])('the encoder refuses %s', (url, cause) => {
  expect(() => encodeBeacon({ type: 'eddystoneUrl', url, txPower: 0 })).toThrow(cause);
});

test('describes a URL frame', () => {
  expect(describeBeacon({ type: 'eddystoneUrl', url: 'https://a.org', txPower: -20 })).toEqual({
    title: 'Eddystone-URL',
    fields: [
      { label: 'URL', value: 'https://a.org' },
      { label: 'Tx power', value: '−20 dBm' },
    ],
  });
});

test('describes telemetry, with uptime counted in tenths of a second', () => {
  const { fields } = describeBeacon({
    type: 'eddystoneTlm',
    battMv: null,
    tempC: -16.5,
    advCount: 7,
    secCount: 900_615,
  });
  expect(fields.map(({ value }) => value)).toEqual(['Not supported', '−16.5 °C', '7', '1 d 1 h 1 min 1 s']);
});
