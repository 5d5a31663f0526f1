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

/** Accelerations in g, as functions of seconds. */
export const MOTIONS = {
  resting: (s) => ({ x: 0.01 * Math.sin(40 * s), y: -0.5, z: 0.87 }),
  walking: (s) => ({ x: 0, y: 0, z: 1 + 0.4 * Math.sin(11 * s) }),
};

/** Adds motion samples at 5 Hz, wherever `accelerationAt` gives one. */
export function withMotion(packets, accelerationAt) {
  const motion = sample(accelerationAt, { seconds: packets.at(-1).atMs / 1000, everyMs: 200 })
    .filter(({ rssi }) => rssi)
    .map(({ atMs, rssi: acceleration }) => ({ atMs, acceleration }));
  return [...motion, ...packets].sort((a, b) => a.atMs - b.atMs);
}

export const walkingWhen = (isWalking) => (s) => (isWalking(s) ? MOTIONS.walking(s) : MOTIONS.resting(s));

export const readingAt = (rows, atMs) => readingsOf(rows, atMs)[0];

/** A radar that has heard a packet of `rssi` at each of `times`. */
export function radarHearing(times, rssi = -85) {
  const radar = createRadar();
  for (const at of times) radar.hear(at, rssi);
  return radar;
}
