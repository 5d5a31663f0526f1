import { readingAt, sample, walkingWhen, withMotion, withNoise } from './signals';

/** Walks for 4 s and then stands for 8 s, at each of the levels in turn. */
function tour(levels, { everyMs = 125, accelerationAt = walkingWhen((s) => s % 12 < 4) } = {}) {
  const packets = sample((s) => levels[Math.floor(s / 12)] ?? -70, { seconds: 12 * levels.length, everyMs });
  return withMotion(withNoise(packets, 1), accelerationAt);
}
const spotsOf = (levels, options) =>
  levels.map((_level, index) => readingAt(tour(levels, options), 12_000 * index + 11_750).spot);

test('each stop is compared with the last and with the best', () => {
  expect(spotsOf([-80, -60, -90, -78, -63, -59])).toEqual([
    { versusLast: null, versusBest: null },
    { versusLast: 'stronger', versusBest: 'best' },
    { versusLast: 'weaker', versusBest: 'weaker' },
    { versusLast: 'stronger', versusBest: 'weaker' },
    { versusLast: 'stronger', versusBest: 'same' },
    { versusLast: 'same', versusBest: 'same' },
  ]);
});

test('few packets need a larger difference', () => {
  expect(spotsOf([-80, -70])[1].versusLast).toBe('stronger');
  expect(spotsOf([-80, -70], { everyMs: 4000 })[1].versusLast).toBe('same');
});

test('earlier stops are remembered across a loss', () => {
  const rows = tour([-90, -70]).filter(({ atMs, rssi }) => !rssi || atMs < 11_000 || atMs > 22_000);
  expect(readingAt(rows, 21_500).state).toBe('lost');
  expect(readingAt(rows, 23_750).spot).toEqual({ versusLast: 'stronger', versusBest: 'best' });
});

test('there is no spot while walking, just after stopping, or without motion samples', () => {
  const rows = tour([-80, -60]);
  expect([14_000, 19_000].map((atMs) => readingAt(rows, atMs).spot)).toEqual([null, null]);
  expect(spotsOf([-80], { accelerationAt: () => null })).toEqual([null]);
});

test('a fidget does not start a new spot', () => {
  const packets = sample((s) => (s < 12 ? -80 : -60), { seconds: 35 });
  const rows = withMotion(
    packets,
    walkingWhen((s) => (s >= 10 && s < 14) || s === 25),
  );
  expect(readingAt(rows, 35_000).spot.versusLast).toBe('stronger');
});
