import fc from 'fast-check';

import { createRadar } from '@/lib/radar/radar';
import { playBack } from '@/scripts/recordings/playBack';

/** Packets of a level given as a function of seconds. */
export function sample(levelAt, { seconds, everyMs = 125 }) {
  return Array.from({ length: Math.floor((seconds * 1000) / everyMs) + 1 }, (_, index) => ({
    atMs: index * everyMs,
    rssi: levelAt((index * everyMs) / 1000),
  }));
}

/** Adds repeatable, even noise of up to `sizeDb` either way. */
export function withNoise(packets, sizeDb, seed = 1) {
  const noise = fc.sample(fc.noBias(fc.integer({ min: -sizeDb, max: sizeDb })), {
    seed,
    numRuns: packets.length,
  });
  return packets.map(({ atMs, rssi }, index) => ({ atMs, rssi: Math.round(rssi) + noise[index] }));
}

export const readingsOf = (packets, fromMs = 0) =>
  [...playBack(packets, createRadar())]
    .filter(({ atMs }) => atMs >= fromMs)
    .map(({ atMs, reading }) => ({ atMs, ...reading }));

export const shareOf = (items, isCounted) => items.filter(isCounted).length / items.length;

export const levelAtMetres = (metres) => -55 - 22 * Math.log10(metres);
