import { encodeAdvert, parseAdvert } from '@/lib/protocols/advert';
import { guessIdentity } from '@/lib/protocols/identity';
import { attributeName, companyLabel, companyName } from '@/lib/protocols/names';
import { fullUuid } from '@/lib/protocols/uuid';
import { advertOf } from './support';

test.each([
  [['ff 4c00 07 19 01 0e20 55'], 'Apple', 'AirPods Pro', 'earbuds'],
  [['ff 4c00 07 19 01 0220 55'], 'Apple', 'AirPods or Beats', 'earbuds'],
  [['ff 4c00 07 19 05 0055 10'], 'Apple', null, null],
  [['ff 4c00 12 02 30 00'], 'Apple', 'AirPods', 'earbuds'],
  [['ff 4c00 12 02 20 00'], null, 'Find My accessory', 'other'],
  [['ff 4c00 0b 03 010203'], 'Apple', 'Watch', 'watch'],
  [[`ff 4c00 0215 ${'00'.repeat(21)}`], null, 'Beacon', 'other'],
  [['16 aafe 40 00', '16 2cfe 010203'], null, 'Fast Pair accessory', 'earbuds'],
  [['03 0d18', 'ff fefe', 'ff 6b00'], 'Polar', 'Heart rate strap', 'band'],
  [['03 0d18', '19 c200'], null, 'Watch', 'watch'],
  [['19 4309'], null, 'Headphones', 'earbuds'],
  [['19 4000'], null, 'Phone', 'other'],
  [['16 edfe 0200'], null, 'Tile tag', 'other'],
  [['01 06', '19 0000'], null, null, null],
])('guesses what sent %j', (structures, maker, label, kind) => {
  expect(guessIdentity(advertOf(...structures))).toEqual({ maker, label, kind });
});

test.each([
  ['Galaxy Buds2', 'earbuds'],
  ['LE_WH-1000XM4', 'earbuds'],
  ['PIXEL WATCH', 'watch'],
  ['Mi Smart Band 6', 'band'],
  ['Watchdog', null],
  ['Broadband hub', null],
])('the name "%s" suggests %s', (name, kind) => {
  expect(guessIdentity(parseAdvert(encodeAdvert({ name }))).kind).toBe(kind);
});

test('unknown numbers have no name, and a company is then labelled in hex', () => {
  expect([companyName(0x4c), companyName(0xabc)]).toEqual(['Apple', null]);
  expect([companyLabel(0x4c), companyLabel(0xabc)]).toEqual(['Apple', '0x0ABC']);
  expect([0x2a19, 0x1234].map(fullUuid).map(attributeName)).toEqual(['Battery Level', null]);
});
