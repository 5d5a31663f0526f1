import { readingsOf, sample, withNoise } from './signals';

const hadFallen = (packets) =>
  readingsOf([...packets, { atMs: packets.at(-1).atMs + 11_000 }]).at(-1).hadFallen;
const walkingOut = (s) => -70 - 0.9 * s;

test.each([
  ['a steady bar of 32', () => -81, false],
  ['a walk out of range', walkingOut, true],
  ['a quick fall at the end', (s) => Math.min(-60, -60 - 8 * (s - 26)), true],
  ['a fall that ends strong', (s) => -40 - s, false],
  ['a weak signal that was rising', (s) => -99 + 0.5 * s, false],
])('%s', (_name, levelAt, expected) => {
  expect(hadFallen(withNoise(sample(levelAt, { seconds: 30 }), 3))).toBe(expected);
});

test('a weak level that was reached long ago is no fall', () => {
  expect(hadFallen(sample((s) => (s < 20 ? -60 : -85), { seconds: 100 }))).toBe(false);
});

test('a stray packet at the edge of range leaves the fall standing', () => {
  expect(hadFallen([...sample(walkingOut, { seconds: 30 }), { atMs: 90_000, rssi: -96 }])).toBe(true);
});
