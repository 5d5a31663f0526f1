import { describeAdvert, describeName } from '@/lib/protocols/catalogue/describe';
import { mergeProducts, UNKNOWN_PRODUCT } from '@/lib/protocols/catalogue/product';
import { advertOf } from '../support';

const sent = (...structures) => describeAdvert(advertOf(...structures));
const merged = (products) => products.reduce(mergeProducts, UNKNOWN_PRODUCT);
const airPodsPro = (buds) => sent(`ff 4c00 07 19 01 1420 20 ${buds} 8f 01 00 04`);
const fastPairEarbuds = sent('16 2cfe 00 33 0a 14 1e');

test.each([
  ['a model and Find My', [airPodsPro('88'), sent('ff 4c00 12 19 30')], 'earbuds', 'AirPods Pro 2'],
  ['a model and a paired name', [airPodsPro('88'), describeName('Jo’s AirPods')], 'earbuds', 'AirPods Pro 2'],
  ['a watch and any Apple sender', [sent('ff 4c00 0b 00'), sent('ff 4c00 0c 00')], 'watch', 'Apple Watch'],
  ['Tile and a maker', [sent('03 edfe'), sent('03 62fd')], null, 'Fitbit device'],
  ['Tile and a name', [sent('03 edfe'), describeName('Inspire 2')], 'band', 'Fitbit Inspire 2'],
  ['Fast Pair and Find Hub', [sent('16 2cfe 010203'), sent('16 aafe 40')], null, 'Fast Pair device'],
  ['batteries and none', [fastPairEarbuds, sent('16 2cfe 00 10 00')], 'earbuds', 'Fast Pair earbuds'],
  ['a maker and a word', [sent('03 befe'), describeName('Gym buds')], 'earbuds', 'Bose earbuds'],
  ['a chip and a word', [sent('ff 5900'), describeName('Gym buds')], 'earbuds', 'Earbuds'],
  ['a name and a number', [describeName('JBL Flip 6'), fastPairEarbuds], 'other', 'JBL Flip 6'],
  [
    'a cut and a whole name',
    [describeName('WH-1000'), describeName('WH-1000XM4')],
    'earbuds',
    'Sony WH-1000XM4',
  ],
])('%s add up in either order', (_, products, kind, description) => {
  expect(merged(products)).toMatchObject({ kind, description });
  expect(merged([...products].reverse())).toMatchObject({ kind, description });
});

test('the battery is the latest, and outlasts packets without one', () => {
  expect(merged([airPodsPro('88'), airPodsPro('12'), sent('ff 4c00 12 19 30')])).toMatchObject({
    colour: 'white',
    battery: { left: 20, right: 10, case: null },
  });
});

test('a packet that adds nothing gives back the same object', () => {
  const known = airPodsPro('88');
  for (const fresh of [airPodsPro('88'), sent('ff 4c00 12 19 30'), sent('01 06')])
    expect(mergeProducts(known, fresh)).toBe(known);
});
