import { MOTIONS, readingAt, readingsOf, sample, shareOf, withMotion, withNoise } from './signals';

const rising = sample((s) => -95 + 2 * s, { seconds: 20 });
const statesOf = (accelerationAt, packets = rising) =>
  new Set(
    readingsOf(withMotion(packets, accelerationAt), 7000).map(
      ({ arrow, firm, isMoving }) => `${arrow}, firm ${firm}, moving ${isMoving}`,
    ),
  );

test.each([
  ['clean', rising],
  ['noisy', withNoise(rising, 2)],
])('at rest the arrow of a %s signal is faint', (_name, packets) => {
  expect(statesOf(MOTIONS.resting, packets)).toEqual(new Set(['warmer, firm false, moving false']));
});

test.each([
  ['walking', MOTIONS.walking],
  ['a level sweep every 3 s', (s) => ({ x: 0.13 * Math.sin((2 * Math.PI * s) / 3), y: 0, z: 1 })],
  ['a slow tilt', (s) => ({ x: Math.sin(0.15 * s), y: 0, z: Math.cos(0.15 * s) })],
])('%s counts as moving', (_name, accelerationAt) => {
  expect(statesOf(accelerationAt)).toEqual(new Set(['warmer, firm true, moving true']));
});

test.each([
  ['no samples come', () => null],
  ['the samples have stopped', (s) => (s < 5 ? MOTIONS.resting(s) : null)],
  ['the samples are not numbers', () => ({ x: NaN, y: 0, z: 1 })],
])('nothing is assumed when %s', (_name, accelerationAt) => {
  expect(statesOf(accelerationAt)).toEqual(new Set(['warmer, firm true, moving null']));
});

test('one jolt does not make the arrow firm', () => {
  const rows = withMotion(rising, (s) => (s === 10 ? { x: 1, y: 0, z: 1 } : MOTIONS.resting(s)));
  expect(readingAt(rows, 11_000).isMoving).toBe(true);
  expect(shareOf(readingsOf(rows), ({ firm }) => firm)).toBe(0);
});

test('the first second of samples decides nothing', () => {
  const rows = withMotion(rising, MOTIONS.resting);
  expect([750, 1000].map((atMs) => readingAt(rows, atMs).isMoving)).toEqual([null, false]);
});
