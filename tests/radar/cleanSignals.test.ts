import { createPlainRule } from '@/scripts/bench/baselines';
import { playBack } from '@/scripts/recordings/playBack';

import { levelAtMetres, readingsOf, sample } from './signals';

const SIGNALS = {
  'a constant': () => -70,
  'a step up': (s) => (s < 10 ? -90 : -50),
  'a step down': (s) => (s < 10 ? -45 : -95),
  'steps every 5 s': (s) => [-60, -75, -90, -75][Math.floor(s / 5) % 4],
  'a slow ramp': (s) => -95 + 1.1 * s,
  'a steep fall': (s) => Math.max(-100, Math.min(-40, -40 - 30 * (s - 10))),
  'an approach in whole dBm': (s) => Math.round(levelAtMetres(Math.max(0.3, 25 - s))),
  'pacing to and fro': (s) => Math.round(levelAtMetres(1 + Math.abs((s % 16) - 8))),
};

describe.each(Object.keys(SIGNALS))('%s', (name) => {
  test.each([20, 100, 333, 1000, 2000, 4000])(
    'follows the plain formulas at a packet every %d ms',
    (everyMs) => {
      const packets = sample(SIGNALS[name], { seconds: 40, everyMs });
      const hasPacket = (upTo) => packets.some(({ atMs }) => atMs > upTo - 3000 && atMs <= upTo);
      // At 4 s a window is often empty, and the plain rule then has nothing to compare.
      const isCompared = ({ atMs }) => everyMs < 3000 || (hasPacket(atMs) && hasPacket(atMs - 3000));
      const plainArrows = [...playBack(packets, createPlainRule())]
        .filter(isCompared)
        .map(({ reading }) => reading);
      const readings = readingsOf(packets);
      const compared = readings.filter(isCompared);

      expect(compared.map(({ arrow }) => arrow)).toEqual(plainArrows);
      expect(compared.map(({ firm }) => firm)).toEqual(plainArrows.map((arrow) => arrow !== 'steady'));
      for (const { atMs, smoothed } of readings) {
        const heard = packets.filter((packet) => packet.atMs <= atMs).map(({ rssi }) => rssi);
        const average = heard.reduce((level, rssi) => 0.7 * level + 0.3 * rssi);
        expect(smoothed).toBeCloseTo(average, 9);
      }
    },
  );
});

test('a rise of exactly 3 dB a window stays steady', () => {
  const readings = readingsOf(sample((s) => -95 + s, { seconds: 60, everyMs: 100 }));
  expect(new Set(readings.map(({ arrow }) => arrow))).toEqual(new Set(['steady']));
});
