import fc from 'fast-check';

import {
  MOTIONS,
  levelAtMetres,
  radarHearing,
  readingAt,
  readingsOf,
  sample,
  shareOf,
  withMotion,
  withNoise,
} from './signals';

describe('the interval', () => {
  test('is known from the third packet', () => {
    expect(radarHearing([0, 8000]).read(9000).slow).toBeNull();
    expect(radarHearing([0, 8000, 16_005]).read(17_000).slow).toEqual({
      everyMs: 8000,
      nextDueAt: 24_005,
      lastStep: 'same',
    });
  });

  test('is learned across losses', () => {
    expect(radarHearing([0, 12_000, 24_000]).read(35_000)).toMatchObject({
      state: 'lost',
      slow: { everyMs: 12_000, nextDueAt: 36_000 },
    });
  });

  test.each([
    ['lost packets', [0, 16, 24, 48]],
    ['a long run of every other packet lost', [0, 8, 16, 32, 48, 64, 80, 96, 112]],
    ['a start at twice the interval', [0, 16, 32, 40]],
    ['scan responses', [0, 0.004, 8, 8.004, 16, 16.004]],
    ['minutes out of range', [0, 8, 16, 203]],
    ['a fast start', [0, 0.1, 0.2, 8.2, 16.2, 24.2, 32.2, 40.2]],
  ])('survives %s', (_name, seconds) => {
    const times = seconds.map((s) => s * 1000);
    expect(radarHearing(times).read(times.at(-1)).slow.everyMs).toBeCloseTo(8000);
  });

  test('is dropped when the device speeds up', () => {
    expect(radarHearing([0, 8000, 16_000, 16_150]).read(16_150).slow).toBeNull();
  });

  test('moves the due time on for three missed packets, and then promises nothing', () => {
    const radar = radarHearing([0, 8000, 16_000]);
    expect([24_100, 24_300, 48_000, 48_300].map((now) => radar.read(now).slow?.nextDueAt)).toEqual([
      24_000,
      32_000,
      48_000,
      undefined,
    ]);
  });

  test('outlasts an interruption, which forgets the signal', () => {
    const radar = radarHearing([0, 8000, 16_000]);
    radar.interrupt();
    expect(radar.read(17_000)).toEqual({ state: 'waiting' });
    radar.hear(21_000, -60);
    expect(radar.read(21_000)).toMatchObject({
      smoothed: -60,
      slow: { everyMs: 8000, nextDueAt: 29_000, lastStep: null },
    });
  });

  test.each([
    [100, 2],
    [1000, 25],
  ])('is hardly ever claimed for a packet every %d ms of which %d in 100 are heard', (everyMs, percent) => {
    const draws = fc.sample(fc.noBias(fc.nat(99)), { seed: 1, numRuns: 3_600_000 / everyMs });
    const packets = draws.flatMap((draw, index) =>
      draw < percent ? { atMs: index * everyMs, rssi: -95 } : [],
    );
    expect(shareOf(readingsOf(packets), ({ slow }) => slow)).toBeLessThan(0.01);
  });
});

describe('the last step', () => {
  const stepping = (stepDb) => sample((s) => (s < 36 ? -80 : -80 + stepDb), { seconds: 36, everyMs: 12_000 });

  test.each([
    [5, 'stronger'],
    [4, 'same'],
    [-5, 'weaker'],
  ])('of %d dB is %s, also across a loss', (stepDb, lastStep) => {
    expect(readingAt(withMotion(stepping(stepDb), MOTIONS.walking), 36_000).slow.lastStep).toBe(lastStep);
  });

  test('claims no difference if the phone lay still', () => {
    expect(readingAt(withMotion(stepping(9), MOTIONS.resting), 36_000).slow.lastStep).toBeNull();
  });
});

describe('with few packets', () => {
  test('an approach heard every 8 s is firmly warmer for a while after a packet', () => {
    const packets = sample((s) => levelAtMetres(30 - s), { seconds: 24, everyMs: 8000 });
    const rows = withMotion([...packets, { atMs: 30_000 }], MOTIONS.walking);
    expect(readingAt(rows, 27_000)).toMatchObject({ arrow: 'warmer', firm: true });
    expect(readingAt(rows, 28_000)).toMatchObject({ arrow: 'steady', firm: false });
  });

  test('a modest step is warmer only if the person is known to move', () => {
    const packets = sample((s) => (s < 40 ? -80 : -72), { seconds: 40, everyMs: 4000 });
    const rows = [...packets, { atMs: 42_000 }];
    expect(readingAt(rows, 42_000).arrow).toBe('steady');
    expect(readingAt(withMotion(rows, MOTIONS.walking), 42_000)).toMatchObject({
      arrow: 'warmer',
      firm: true,
    });
  });

  test('a noisy level has arrived 4 s after the person stops', () => {
    const levelAt = (s) => levelAtMetres(Math.min(12, Math.max(1, 42 - s)));
    const packets = withNoise(sample(levelAt, { seconds: 50, everyMs: 2000 }), 1);
    expect(Math.abs(readingAt(packets, 45_000).smoothed + 55)).toBeLessThan(2);
  });
});
