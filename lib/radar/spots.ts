import type { Spot } from '@/types/radar';

import { compare } from './compare';

/** How long the phone must have been at rest before the place counts as a spot. */
const SPOT_AFTER_MS = 3000;
/** A shorter movement is a fidget, and the stop goes on after it. */
const LEAVE_AFTER_MS = 3000;
const MARGIN_DB = 8;
const VERSUS_BEST = { stronger: 'best', same: 'same', weaker: 'weaker' } as const;

interface Stop {
  firstAt: number;
  lastAt: number;
  totalDbm: number;
  packets: number;
}

interface Spots {
  /** Called for each motion sample that finds the phone at rest. */
  rest(at: number): void;
  /** Called for each packet that is heard at rest. */
  hear(level: number): void;
  current(): Spot | null;
}

function levelOf(stop: Stop | null): number | null {
  if (stop === null || stop.packets === 0 || stop.lastAt - stop.firstAt < SPOT_AFTER_MS) return null;
  return stop.totalDbm / stop.packets;
}

/** Averages the signal wherever the person stops, and compares that with earlier stops. */
export function createSpots(): Spots {
  let stop: Stop | null = null;
  let earlier: { lastDbm: number; bestDbm: number } | null = null;

  return {
    rest(at) {
      if (stop === null || at - stop.lastAt > LEAVE_AFTER_MS) {
        const lastDbm = levelOf(stop);
        if (lastDbm !== null) earlier = { lastDbm, bestDbm: Math.max(lastDbm, earlier?.bestDbm ?? lastDbm) };
        stop = { firstAt: at, lastAt: at, totalDbm: 0, packets: 0 };
      }
      stop.lastAt = at;
    },
    hear(level) {
      if (stop === null) return;
      stop.totalDbm += level;
      stop.packets++;
    },
    current() {
      const level = levelOf(stop);
      if (level === null) return null;
      return {
        versusLast: earlier && compare(level, earlier.lastDbm, MARGIN_DB),
        versusBest: earlier && VERSUS_BEST[compare(level, earlier.bestDbm, MARGIN_DB)],
      };
    },
  };
}
