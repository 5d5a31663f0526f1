import type { Radar, RadarReading } from '@/types/radar';

import {
  ARROW_WINDOW_MS,
  LOST_AFTER_MS,
  arrowOf,
  barOf,
  intervalOf,
  isUsableRssi,
  smooth,
  zoneOf,
} from './formulas';
import { createHeldZone } from './heldZone';

export function createRadar(): Radar {
  let samples: { at: number; smoothed: number }[] = [];
  let heldZone = createHeldZone('Far');

  function meanBetween(after: number, upTo: number): number {
    const inside = samples.filter(({ at }) => at > after && at <= upTo);
    return inside.reduce((sum, { smoothed }) => sum + smoothed, 0) / inside.length;
  }

  return {
    hear(at, rssi) {
      if (!isUsableRssi(rssi)) return;
      const last = samples.at(-1);
      const previous = last && at - last.at <= LOST_AFTER_MS ? last.smoothed : null;
      const smoothed = smooth(previous, rssi);
      if (previous === null) heldZone = createHeldZone(zoneOf(smoothed));
      heldZone.update(at, zoneOf(smoothed));
      samples = samples.filter((sample) => sample.at > at - 2 * ARROW_WINDOW_MS);
      samples.push({ at, smoothed });
    },
    read(now): RadarReading {
      const last = samples.at(-1);
      if (!last) return { state: 'waiting' };
      const { at: lastHeardAt, smoothed } = last;
      if (now - lastHeardAt > LOST_AFTER_MS) return { state: 'lost', lastHeardAt, lastSmoothed: smoothed };
      const split = now - ARROW_WINDOW_MS;
      const arrow = arrowOf(meanBetween(split, now) - meanBetween(split - ARROW_WINDOW_MS, split));
      const bar = barOf(smoothed);
      return {
        state: 'live',
        lastHeardAt,
        smoothed,
        bar,
        zone: zoneOf(smoothed),
        heldZone: heldZone.at(now),
        arrow,
        firm: arrow !== 'steady',
        intervalMs: intervalOf(bar),
      };
    },
  };
}
