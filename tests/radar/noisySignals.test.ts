import { createPlainRule } from '@/scripts/bench/baselines';
import { playBack } from '@/scripts/recordings/playBack';

import { levelAtMetres, readingsOf, sample, shareOf, withNoise } from './signals';

const staircase = (phaseS) => (s) => [6, 2, -8][Math.floor((s + phaseS) / 5) % 3];

test.each([0, 1.3, 3.9])('a staircase that starts %d s into a channel is levelled', (phaseS) => {
  const packets = withNoise(
    sample((s) => -75 + staircase(phaseS)(s), { seconds: 90 }),
    2,
  );
  const plain = [...playBack(packets, createPlainRule())];
  const readings = readingsOf(packets, 30_000);

  expect(shareOf(plain, ({ reading }) => reading !== 'steady')).toBeGreaterThan(0.5);
  expect(shareOf(readings, ({ firm }) => firm)).toBe(0);
  expect(shareOf(readings, ({ smoothed }) => Math.abs(smoothed + 75) < 2.5)).toBeGreaterThan(0.95);
});

test('a walk shows through a staircase', () => {
  const walk = (s) => -85 + 2 * Math.max(0, s - 45) + staircase(2)(s);
  const readings = readingsOf(withNoise(sample(walk, { seconds: 62 }), 2), 50_000);
  expect(shareOf(readings, ({ arrow, firm }) => firm && arrow === 'warmer')).toBe(1);
});

test.each([15, -15])('one real step of %d dB is not taken for a staircase', (stepDb) => {
  const packets = sample((s) => (s < 20 ? -70 : -70 + stepDb), { seconds: 50 });
  const readings = readingsOf(withNoise(packets, 2), 22_000);
  expect(shareOf(readings, ({ smoothed }) => Math.abs(smoothed + 70 - stepDb) < 2)).toBe(1);
});

test('a deep fade barely moves the level', () => {
  const packets = sample((s) => (s === 10 ? -95 : -65), { seconds: 15 });
  expect(Math.min(...readingsOf(withNoise(packets, 1)).map(({ smoothed }) => smoothed))).toBeGreaterThan(
    -67.5,
  );
});

test('a small jump in a quiet signal gives only a faint arrow', () => {
  const readings = readingsOf(
    withNoise(
      sample((s) => (s < 20 ? -75 : -70), { seconds: 30 }),
      1,
    ),
  );
  expect(readings.map(({ arrow }) => arrow)).toContain('warmer');
  expect(shareOf(readings, ({ firm }) => firm)).toBe(0);
});

describe.each([20, 125, 500])('at a noisy packet every %d ms', (everyMs) => {
  test.each([
    ['warmer', (s) => 15.5 - s],
    ['colder', (s) => 0.5 + Math.max(0, s - 9)],
  ])('a walk close to the device is firmly %s', (direction, metresAt) => {
    const packets = sample((s) => levelAtMetres(metresAt(s)), { seconds: 15, everyMs });
    const readings = readingsOf(withNoise(packets, 3), 13_000);
    expect(shareOf(readings, ({ arrow, firm }) => firm && arrow === direction)).toBe(1);
  });
});
