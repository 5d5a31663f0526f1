import fc from 'fast-check';
import { explainStructure } from '@/lib/protocols/adStructures';
import { encodeAdvert, parseAdvert } from '@/lib/protocols/advert';
import { parseBeacons } from '@/lib/protocols/beacons';
import { describeBeacon } from '@/lib/protocols/beaconText';
import { describeAdvert } from '@/lib/protocols/catalogue/describe';
import { flagTracker } from '@/lib/protocols/trackers';
import { fullUuid } from '@/lib/protocols/uuid';
import { advertOf, hex, int8, payload, plausiblePayload, QUICK, uint16 } from './support';

describe('parseAdvert', () => {
  test('reads every field', () => {
    expect(advertOf('01 06', '03 0d18 0f18', '0a f4', '19 4109', '16 0f18 55', '09 427564')).toMatchObject({
      name: 'Bud',
      txPower: -12,
      appearance: 0x0941,
      serviceUuids: [fullUuid(0x180d), fullUuid(0x180f)],
      serviceData: [{ uuid: fullUuid(0x180f), data: hex('55') }],
    });
  });

  test('reverses all 16 bytes of a long UUID and drops half a UUID', () => {
    expect(advertOf('07 0f0e0d0c0b0a09080706050403020100', '03 0d18 0f').serviceUuids).toEqual([
      '00010203-0405-0607-0809-0a0b0c0d0e0f',
      fullUuid(0x180d),
    ]);
  });

  test('a second manufacturer structure does not hide the first', () => {
    expect(advertOf('ff 4c00 01', 'ff 4c00 02', 'ff 5900').manufacturerData).toEqual([
      { companyId: 0x4c, data: hex('01') },
      { companyId: 0x4c, data: hex('02') },
      { companyId: 0x59, data: hex('') },
    ]);
  });

  test('reads past padding and stops at an overrun', () => {
    expect(parseAdvert(hex('020106 000000 020941 00 05ff4c00'))).toMatchObject({
      name: 'A',
      manufacturerData: [],
    });
  });

  test('structures too short for their type give nothing', () => {
    expect(advertOf('0a', '19 41', 'ff 4c', '16 aa', '09')).toMatchObject({
      name: null,
      txPower: null,
      appearance: null,
      manufacturerData: [],
      serviceData: [],
    });
  });

  test.each([
    ['a complete name before a short one', ['09 4142', '08 41'], 'AB'],
    ['a complete name after a short one', ['08 41', '09 4142'], 'AB'],
    ['a short name beside a blank complete one', ['08 41', '09 2020'], 'A'],
    ['a name that ends at a zero byte', ['09 4142 00 7a'], 'AB'],
    ['a name cut inside a character', ['08 c3a9 e282'], 'é'],
    ['a name with a line break', ['09 41 0d0a 42'], 'A B'],
  ])('reads %s', (_, structures, name) => expect(advertOf(...structures).name).toBe(name));

  test('cutting a payload keeps exactly the structures that are still whole', () => {
    fc.assert(
      fc.property(plausiblePayload, fc.nat(), (bytes, at) => {
        const length = at % (bytes.length + 1);
        let end = 0;
        const whole = parseAdvert(bytes).structures.filter(({ data }) => (end += data.length + 2) <= length);
        expect(parseAdvert(bytes.slice(0, length)).structures).toEqual(whole);
      }),
      QUICK,
    );
  });
});

describe('encodeAdvert', () => {
  test('writes the bytes that a device would send', () => {
    expect(encodeAdvert({ flags: 6, serviceUuids: [fullUuid(0x180d)], txPower: -4, name: 'HR' })).toEqual(
      payload('01 06', '03 0d18', '0a fc', '09 4852'),
    );
  });

  test('cuts a field that is too long and keeps the rest readable', () => {
    const manufacturerData = [{ companyId: 1, data: new Uint8Array(400) }];
    expect(parseAdvert(encodeAdvert({ manufacturerData, name: 'A' })).name).toBe('A');
  });

  test('round-trips', () => {
    const uuid = fc.oneof(uint16, fc.nat(), fc.uuid()).map(fullUuid);
    const data = fc.uint8Array({ maxLength: 24 });
    const fields = fc.record({
      name: fc.option(fc.stringMatching(/^[a-zé€]{1,20}$/)),
      txPower: fc.option(int8),
      appearance: fc.option(uint16),
      serviceData: fc.array(fc.record({ uuid, data })),
      manufacturerData: fc.array(fc.record({ companyId: uint16, data })),
    });
    fc.assert(
      fc.property(fields, fc.array(uuid), (sent, serviceUuids) => {
        const heard = parseAdvert(encodeAdvert({ ...sent, serviceUuids }));
        expect(heard).toMatchObject(sent);
        expect([...heard.serviceUuids].sort()).toEqual([...serviceUuids].sort());
      }),
      QUICK,
    );
  });
});

test.each([
  ['01 06', 'Flags', 'Says it is discoverable, Low Energy only.'],
  ['03 0d18 3412', 'Complete list of 16-bit services', 'Offers Heart Rate (180D), 1234.'],
  ['09 427564', 'Complete name', 'Calls itself “Bud”.'],
  ['0a f4', 'Tx power level', 'Transmits at −12 dBm.'],
  ['0a', 'Tx power level', 'Too short to read.'],
  ['12 0800 ffff', 'Connection interval range', 'shortest 10 ms, longest any'],
  ['19 4109', 'Appearance', 'Earbuds (0x0941)'],
  ['1a a000', 'Advertising interval', 'every 100 ms'],
  ['24 17 2f2f612e62', 'URI', 'https://a.b'],
  ['16 aafe 10 00 03 61 07', 'Service data', 'an Eddystone-URL frame'],
  ['16 aafe 10 00 03 61 ff', 'Service data', 'malformed'],
  [`16 aafe 2001 ${'ab'.repeat(16)}`, 'Service data', 'an encrypted Eddystone-TLM frame'],
  [`16 aafe 30 00 ${'ab'.repeat(8)}`, 'Service data', 'an Eddystone-EID frame'],
  [`16 aafe 41 ${'ab'.repeat(20)}`, 'Service data', '21 bytes for FEAA: Find Hub tag signature.'],
  ['ff 3412 01', 'Manufacturer data', '1 byte in a format set by 0x1234.'],
  ['3d 0102', 'Type 0x3D', '2 bytes'],
])('explains %s', (structure, name, words) => {
  expect(explainStructure(advertOf(structure).structures[0])).toEqual({
    name,
    explanation: expect.stringContaining(words),
  });
});

test('any payload can be decoded and put into words', () => {
  fc.assert(
    fc.property(fc.oneof(plausiblePayload, fc.uint8Array({ maxLength: 300, size: 'max' })), (bytes) => {
      const advert = parseAdvert(bytes);
      const lines = [
        ...advert.structures.map((structure) => explainStructure(structure).explanation),
        ...parseBeacons(advert).flatMap((frame) => describeBeacon(frame).fields.map(({ value }) => value)),
        describeAdvert(advert).description ?? 'Unknown',
        flagTracker(advert)?.label ?? 'Not a tag',
      ];
      expect(lines.filter((line) => line === '' || /undefined|NaN|\n/.test(line))).toEqual([]);
    }),
    { ...QUICK, numRuns: 2000 },
  );
});
