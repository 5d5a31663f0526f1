import { describeAdvert } from '@/lib/protocols/catalogue/describe';
import { advertOf } from '../support';

const productOf = (...structures) => describeAdvert(advertOf(...structures));
const named = (name) => `09 ${Buffer.from(name).toString('hex')}`;
const airPods = (model, rest = '2b 98 8f 01 00 04') => `ff 4c00 07 19 01 ${model} ${rest} ${'00'.repeat(17)}`;
const TILE = '16 edfe 0200 0102030405060708';
const FAST_PAIR_BATTERIES = '16 2cfe 00 40 01020304 21 0506 33 e4 32 7f';

describe('AirPods and Beats', () => {
  test.each(
    Object.entries({
      'AirPods 1': ['02'],
      'AirPods 2': ['0f'],
      'AirPods 3': ['13'],
      'AirPods 4': ['19'],
      'AirPods 4 ANC': ['1b'],
      'AirPods Pro': ['0e'],
      'AirPods Pro 2': ['14', '24'],
      'AirPods Pro 3': ['27'],
      'AirPods Max': ['0a', '1f'],
      'AirPods Max 2': ['2d'],
      'Beats X': ['05'],
      'Beats Flex': ['10'],
      'Beats Solo 3': ['06'],
      'Beats Solo 4': ['25'],
      'Beats Solo Pro': ['0c'],
      'Beats Solo Buds': ['26'],
      'Beats Studio 3': ['09'],
      'Beats Studio Pro': ['17'],
      'Beats Studio Buds': ['11'],
      'Beats Studio Buds+': ['16'],
      'Beats Fit Pro': ['12'],
      'Powerbeats 3': ['03'],
      'Powerbeats 4': ['0d'],
      'Powerbeats Pro': ['0b'],
      'Powerbeats Pro 2': ['1d'],
    }),
  )('%s', (model, codes) => {
    for (const code of codes)
      expect(productOf(airPods(`${code}20`))).toMatchObject({
        family: 'airpods',
        maker: 'Apple',
        kind: 'earbuds',
        model,
        description: model,
      });
  });

  test.each(['7a20', '0e21'])('the unlisted code %s gives no model', (code) => {
    expect(productOf(airPods(code))).toMatchObject({ model: null, description: 'AirPods or Beats' });
  });

  test.each([
    ['left in the low nibble', '0e20', '20 38 45', { left: 80, right: 30, case: 50 }],
    ['right in the low nibble', '0e20', '00 38 45', { left: 30, right: 80, case: 50 }],
    ['unknown parts', '0e20', '20 f0 8f', { left: 0, right: null, case: null }],
    ['nothing known', '0e20', '20 ff 8f', null],
    ['headphones, whose unused levels are not flat', '0a20', '22 07 80', { left: 70, right: 70, case: null }],
  ])('battery: %s', (_, model, bytes, battery) => {
    expect(productOf(airPods(model, `${bytes} 01 00 04`)).battery).toEqual(battery);
  });

  test.each([
    ['00', 'white'],
    ['09', 'space grey'],
    ['0c', 'yellow'],
    ['0d', null],
  ])('colour %s is %s', (code, colour) => {
    expect(productOf(airPods('0a20', `22 07 80 01 ${code} 04`)).colour).toBe(colour);
  });

  test('a cut-off message invents no colour or battery', () => {
    expect(productOf('ff 4c00 07 19 01 0e20')).toMatchObject({
      model: 'AirPods Pro',
      colour: null,
      battery: null,
    });
  });

  test('Find My frames belong to the same family, with no model', () => {
    expect(productOf('ff 4c00 12 19 30')).toMatchObject({ family: 'airpods', kind: 'earbuds', model: null });
  });
});

test.each([
  ['0b 03 010203', 'watch', 'Apple Watch'],
  ['10 05 41 98 010203', 'watch', 'Apple Watch'],
  ['10 05 2b 18 010203', 'watch', 'Apple Watch'],
  ['10 05 43 18 010203', null, 'Apple device'],
  ['10 06 03 18 01020304', null, 'Apple device'],
  ['10 05 03 1c 010203', null, 'Apple device'],
  ['10 07 03 1c 0102030405', 'other', 'iPhone or iPad'],
  ['07 19 05 0055 10', null, 'Apple device'],
  ['08 01 00', null, 'Apple device'],
  ['0c 01 00', null, 'Apple device'],
  ['0f 01 00', null, 'Apple device'],
  ['12 02 00 00', null, 'Apple device'],
  ['12 02 10 00', 'other', 'AirTag'],
  ['12 02 20 00', 'other', 'Find My accessory'],
  ['03 01 00', 'other', 'AirPrint printer'],
  ['05 01 00', 'other', 'Apple device using AirDrop'],
  ['06 01 00', 'other', 'HomeKit accessory'],
  ['09 01 00', 'other', 'AirPlay receiver'],
  ['0d 01 00', 'other', 'Apple device seeking a hotspot'],
  ['0e 01 00', 'other', 'Apple hotspot'],
  ['0c 02 0b03 10 06 1b 1e 01020304', 'other', 'iPhone or iPad'],
  ['0c 02 0000 10 05 01 98 010203', 'watch', 'Apple Watch'],
  ['09 01 00 0b 03 010203', 'watch', 'Apple Watch'],
  ['16 01 00 12 02 30 00', 'earbuds', 'AirPods'],
  ['06 01 00 0f 01 00', 'other', 'Apple HomeKit accessory'],
])('Apple’s messages %s: %s, %s', (messages, kind, description) => {
  expect(productOf(`ff 4c00 ${messages}`)).toMatchObject({ kind, description });
});

test.each([
  ['Samsung', ['ff 7500 4209', '16 69fd 00']],
  ['Sony', ['ff 2d01', '03 82fd']],
  ['Bose', ['ff 9e00', '03 befe']],
  ['JBL', ['ff 5700', 'ff cb0e', '16 dffd']],
  ['Jabra', ['ff 6700', '03 fffe']],
  ['Soundcore', [`ff 7500 01020304 ${Buffer.from('ssoundcore').toString('hex')}`]],
  ['Nothing', ['ff cb0c']],
  ['Xiaomi', ['ff 8f03', '16 95fe 00']],
  ['Huawei', ['ff 7d02', '03 86fe']],
  ['Fitbit', ['03 62fd', '03 63fd', '07 ba5689a6fabfa2bd01467d6e00fbabad']],
  ['Garmin', ['ff 8700 0001', '03 1ffe']],
  ['Amazfit', ['ff 5701', '16 e0fe 0b000000']],
  ['Polar', ['ff 6b00', '03 eefe']],
  ['Suunto', ['ff 9f00']],
  ['Nordic Semiconductor', ['ff 5900']],
  [null, ['03 03fe', '03 f7fd', 'ff 6500', '03 e0ff', '16 f1fc 00', '03 1a18', 'ff 0600 03', '19 0000']],
])('a mark of %s gives no kind', (maker, marks) => {
  for (const mark of marks) expect([mark, productOf(mark)]).toMatchObject([mark, { maker, kind: null }]);
});

test.each([
  [['ff 8700 0f98'], 'watch', 'Garmin Forerunner'],
  [['ff 8700 11b8'], 'watch', 'Garmin fenix'],
  [['ff 8700 0e10'], 'watch', 'Garmin Venu'],
  [['ff 8700 0a8c'], 'watch', 'Garmin vívoactive'],
  [['ff 8700 112a'], 'watch', 'Garmin Instinct'],
  [['ff 8700 0fdf'], 'band', 'Garmin vívosmart'],
  [['ff 8700 0ce4'], 'band', 'Garmin HRM strap'],
  [['ff 8700 0fde'], 'other', 'Garmin Edge'],
  [['ff b202'], 'band', 'Oura Ring'],
  [['07 1bc5d5a50200a0b6e41141a50100ed98'], 'band', 'Oura Ring'],
  [['16 f0fd 0103'], 'earbuds', 'Hearing aid'],
  [['03 5418'], 'earbuds', 'Hearing aid'],
  [[FAST_PAIR_BATTERIES], 'earbuds', 'Fast Pair earbuds'],
  [['16 2cfe 00 40 01020304 13 50'], null, 'Fast Pair device'],
  [['16 2cfe 003300'], null, 'Fast Pair device'],
  [['16 aafe 40 00', '16 2cfe 010203'], null, 'Fast Pair device'],
  [['03 0d18', 'ff fefe', 'ff 6b00'], 'band', 'Polar heart rate strap'],
  [['03 0d18', '19 c200'], 'watch', 'Watch'],
  [['19 4309', '03 befe', 'ff 7500'], 'earbuds', 'Bose headphones'],
  [['19 4000'], 'other', 'Phone'],
  [['ff 0600 01 29'], 'other', 'Windows PC'],
  [['ff 0600 01 0f'], 'other', 'Windows laptop'],
  [['ff 0600 01 01'], 'other', 'Xbox'],
  [['ff 0600 01 08'], 'other', 'Computer or phone'],
  [['ff 7500 4204'], 'other', 'Samsung TV or soundbar'],
  [['03 b9fe'], 'other', 'LG TV'],
  [['03 a0fe'], 'other', 'Chromecast'],
  [['03 0ffe'], 'other', 'Philips Hue light'],
  [['16 d2fc 40'], 'other', 'BTHome sensor'],
  [['03 1a18', '16 1a18 00'], 'other', 'Climate sensor'],
  [['ff 9904'], 'other', 'Ruuvi sensor'],
  [['ff 88ec'], 'other', 'Govee sensor'],
  [['03 e0fe', `16 e0fe ${'00'.repeat(20)}`], 'other', 'Amazfit or Mi scale'],
  [[TILE, named('Tile')], 'other', 'Tile tag'],
  [['03 ecfe'], 'other', 'Tile tag'],
  [['03 84fd'], 'other', 'Tile tag'],
  [['16 5afd 12'], 'other', 'Samsung SmartTag'],
  [[`ff 4c00 0215 ${'00'.repeat(21)}`], 'other', 'Beacon'],
  [['03 aafe', '16 aafe 10 ec 03 61 07'], 'other', 'Beacon'],
])('%j is %s: %s', (structures, kind, description) => {
  expect(productOf(...structures)).toMatchObject({ kind, description });
});

test('Fast Pair earbuds give their batteries, whether charging or unknown', () => {
  expect(productOf(FAST_PAIR_BATTERIES)).toMatchObject({
    family: 'fastPair',
    battery: { left: 100, right: 50, case: null },
  });
});

test('nameless Fast Pair stays in its family whatever else gives the kind', () => {
  expect(productOf('16 2cfe 010203', '19 4109')).toMatchObject({ family: 'fastPair', kind: 'earbuds' });
});

test.each([
  ['a nameless Fitbit with Tile', [TILE, '03 62fd'], null],
  ['a named Fitbit with Tile', [TILE, named('Inspire 2')], 'band'],
  ['Bose headphones with Tile', [TILE, '03 befe'], null],
  ['Skullcandy headphones with Tile', [TILE, 'ff c907'], null],
  ['unknown headphones with Tile', [TILE, named('Crusher Evo')], null],
  ['renamed headphones with Tile', [TILE, named('Jo’s headphones')], 'earbuds'],
  ['Fast Pair with Tile', [TILE, '16 2cfe 010203'], null],
  ['a Find Hub frame', ['16 aafe 40 00'], null],
  ['a separated Find Hub frame', ['16 aafe 41 00'], null],
  ['earbuds with a location tag’s frame', ['16 b2fc 02 00', FAST_PAIR_BATTERIES], 'earbuds'],
  ['earbuds on Find My', ['ff 4c00 12 19 20', named('soundcore Liberty 4')], 'earbuds'],
  ['a band that is also a beacon', [`ff 4c00 0215 ${'00'.repeat(21)}`, '03 e0fe'], null],
  ['a hearing aid named after a phone', ['03 f0fd', named('Jo’s phone aid')], 'earbuds'],
])('%s is not clutter', (_, structures, kind) => {
  expect(productOf(...structures).kind).toBe(kind);
  expect(productOf(...[...structures].reverse()).kind).toBe(kind);
});

test.each([
  ['ff 8700 0c31', 'Forerunner 255', 'watch', 'Garmin Forerunner 255'],
  ['03 0d18', 'Polar Vantage V2', 'watch', 'Polar Vantage V2'],
  [FAST_PAIR_BATTERIES, 'JBL Flip 6', 'other', 'JBL Flip 6'],
  ['03 62fd', 'JBL Charge 5', 'other', 'JBL Charge 5'],
  ['ff 5700', 'Tune 510BT', 'earbuds', 'JBL Tune 510BT'],
  ['16 69fd 00', 'Buds Live', 'earbuds', 'Samsung Galaxy Buds Live'],
  ['03 befe', 'LE-Black Beauty', null, 'Bose device'],
  ['ff 5701', 'Mi Band 3', 'band', 'Xiaomi Mi Band 3'],
])('the mark %s with the name "%s" is %s', (mark, name, kind, description) => {
  expect(productOf(mark, named(name))).toMatchObject({ kind, description });
});
