import fc from 'fast-check';

import { DULT_SOUND, findSoundCommand } from '@/lib/protocols/soundCommands';
import { TRACKER_SOUNDS, flagTracker, identifyTracker } from '@/lib/protocols/trackers';
import { fullUuid } from '@/lib/protocols/uuid';
import { QUICK, advertOf, hex } from './support';

const separated = (status) => `ff 4c00 12 19 ${status} ${'5a'.repeat(24)}`;
const smartTag = (first) => `16 5afd ${first} ${'5a'.repeat(19)}`;
const findHub = (frame) => `16 aafe ${frame} ${'5a'.repeat(20)}`;

test.each([
  [separated('10'), 'airtag_like', 'AirTag', true],
  [separated('d4'), 'airtag_like', 'AirTag', true],
  [separated('20'), 'generic_find_my', 'Find My accessory', true],
  [separated('30'), 'generic_find_my', 'AirPods', true],
  ['16 edfe 0200 5a5a', 'tile_like', 'Tile tag', false],
  ['16 ecfe 0200 5a5a', 'tile_like', 'Tile tag', false],
  ['03 84fd', 'tile_like', 'Tile tag', false],
  ['16 33fe 0000', 'tile_like', 'Chipolo tag', false],
  ['03 25fa', 'tile_like', 'Pebblebee tag', true],
  [smartTag('11'), 'smarttag_like', 'Samsung SmartTag', false],
  [smartTag('12'), 'smarttag_like', 'Samsung SmartTag', false],
  [smartTag('13'), 'smarttag_like', 'Samsung SmartTag', false],
  [findHub('41'), 'generic_find_my', 'Find Hub tag', true],
  ['16 b2fc 02 00', 'generic_find_my', 'Location tag', true],
])('flags %s as %s', (structure, type, label, canSound) => {
  expect(flagTracker(advertOf(structure))).toEqual({ type, label, canSound, nearOwner: false });
});

test.each(['ff 4c00 12 19', '03 edfe', '03 5afd', smartTag('25'), '16 5afd 10', '16 b2fc 02'])(
  'flags %s, whose state cannot be read',
  (structure) => expect(flagTracker(advertOf(structure))).toMatchObject({ nearOwner: false }),
);

test.each([
  'ff 4c00 12 02 10 00',
  smartTag('10'),
  smartTag('14'),
  smartTag('15'),
  findHub('40'),
  '16 b2fc 02 01',
])('knows %s but does not flag it, since its owner is near', (structure) => {
  expect(identifyTracker(advertOf(structure))).toMatchObject({ nearOwner: true });
  expect(flagTracker(advertOf(structure))).toBeNull();
});

test.each([
  ['an offline iPhone or Mac', separated('00')],
  ['an iPhone', 'ff 4c00 10 05 0102030405'],
  ['Apple’s number alone', 'ff 4c00'],
  ['a Find My layout from another company', 'ff 5900 12 19 10'],
  ['a Samsung phone', '16 69fd 0102'],
  ['an Eddystone beacon', '16 aafe 10 00 03 61'],
  ['the Eddystone UUID alone', '03 aafe'],
])('%s is no tracker', (_, structure) => expect(identifyTracker(advertOf(structure))).toBeNull());

test('a listed UUID does not overrule the state in its own service data', () => {
  expect(flagTracker(advertOf('03 5afd', smartTag('15')))).toBeNull();
});

test('other structures do not hide a separated tag', () => {
  expect(flagTracker(advertOf('ff 4c00 12 02 10 00', separated('10'), 'ff 5900'))?.type).toBe('airtag_like');
});

describe('findSoundCommand', () => {
  const DULT = ['15190001-12F4-C226-88ED-2AC5579F2A85', '8E0C0001-1D68-FB92-BF61-48377421680E'];
  const commandFor = ([service, characteristic]) =>
    findSoundCommand(
      [
        {
          key: 1,
          uuid: fullUuid(service),
          characteristics: [
            { key: 2, uuid: fullUuid(characteristic), properties: ['write'], descriptors: [] },
          ],
        },
      ],
      TRACKER_SOUNDS,
    );

  test.each([
    [
      ['7DFC9000-7D1C-4951-86AA-8D9728F8D66C', '7DFC9001-7D1C-4951-86AA-8D9728F8D66C'],
      'af',
      null,
      false,
      true,
    ],
    [['FD44', '4F860003-943B-49EF-BED4-2F730304427A'], '010003', '010103', true, false],
    [DULT, '0003', '0103', true, false],
    [['FA25', '2C02'], '01', '02', false, false],
  ])('knows %j', (uuids, start, stop, subscribes, disconnects) => {
    const { command, characteristic } = commandFor(uuids);
    expect([characteristic.key, command.start, command.stop]).toEqual([2, hex(start), stop && hex(stop)]);
    expect(['parseReply' in command, command.disconnectsOnSuccess ?? false]).toEqual([
      subscribes,
      disconnects,
    ]);
  });

  test('needs the characteristic as well as the service', () => {
    expect(commandFor(['FD44', '2C02'])).toBeNull();
  });

  test.each([
    ['0203 0003 0000', null],
    ['0203 0000', null],
    ['0203 0003 ffff', 'refused'],
    ['0203 ffff', 'refused'],
    ['0303', 'finished'],
    ['0203', null],
    ['', null],
  ])('the DULT reply "%s" means %s', (reply, meaning) => {
    expect(commandFor(DULT).command.parseReply(hex(reply))).toBe(meaning);
  });
});

test('a DULT response is a refusal exactly when its last two bytes are not zero', () => {
  const body = fc.oneof(fc.uint8Array({ minLength: 2 }), fc.uint8Array({ minLength: 2, max: 1 }));
  const property = fc.property(body, (bytes) => {
    const isRefusal = bytes.slice(-2).some((byte) => byte !== 0);
    expect(DULT_SOUND.parseReply(Uint8Array.of(0x02, 0x03, ...bytes))).toBe(isRefusal ? 'refused' : null);
  });
  fc.assert(property, QUICK);
});
