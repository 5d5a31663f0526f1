import fc from 'fast-check';

import { createSeries } from '@/lib/radar/series';

test('means over the kept time match a direct count', () => {
  const steps = fc.array(fc.tuple(fc.nat(700), fc.integer({ min: -110, max: -20 })), {
    minLength: 1,
    size: 'medium',
  });
  fc.assert(
    fc.property(steps, fc.integer({ min: 1, max: 1000 }), (gapsAndValues, windowMs) => {
      const series = createSeries(1000);
      const added = [];
      let now = 0;
      for (const [gapMs, value] of gapsAndValues) {
        now += gapMs;
        series.add(now, value);
        added.push({ at: now, value });
        const inside = added.filter(({ at }) => at > now - windowMs).map((item) => item.value);
        expect(series.mean(now - windowMs, now)).toBe(inside.reduce((a, b) => a + b) / inside.length);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('old values are forgotten', () => {
  const series = createSeries(1000);
  for (let at = 0; at <= 10_000; at += 100) series.add(at, 1);
  expect(series.mean(-1, 7900)).toBeNaN();
});
