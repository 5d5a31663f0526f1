import { SECOND_MS } from '@/utils/time';

import { compare } from './compare';
import type { Comparison, Spot } from './reading';

/** How long the phone must have been at rest before the place counts as a spot. */
const SPOT_AFTER_MS = 2000;
/** A shorter movement is a fidget, and the stop goes on after it. */
const LEAVE_AFTER_MS = 3000;
/** However long the stop, the hand and the reflections leave this much doubt about its level. */
const LASTING_DOUBT_DB = 2;
/** The further doubt about one packet, which shrinks as more are averaged. */
const PACKET_DOUBT_DB = 4.5;
const VERSUS_BEST = { stronger: 'best', same: 'same', weaker: 'weaker' } as const;

interface Stop {
  firstAt: number;
  lastAt: number;
  totalDbm: number;
  packets: number;
}

interface Level {
  dbm: number;
  doubtDb: number;
}

interface Spots {
  /** Called for each motion sample that finds the phone at rest. */
  rest(at: number): void;
  /** Called for each packet that is heard at rest. */
  hear(level: number): void;
  current(): Spot | null;
}

function levelOf(stop: Stop | null): Level | null {
  if (stop === null || stop.packets === 0 || stop.lastAt - stop.firstAt < SPOT_AFTER_MS) return null;
  // Packets within a second of each other share their noise, and count as one.
  const independent = Math.min(stop.packets, (stop.lastAt - stop.firstAt) / SECOND_MS);
  return {
    dbm: stop.totalDbm / stop.packets,
    doubtDb: LASTING_DOUBT_DB + PACKET_DOUBT_DB / Math.sqrt(independent),
  };
}

function compareLevels(level: Level, earlier: Level): Comparison {
  return compare(level.dbm, earlier.dbm, level.doubtDb + earlier.doubtDb);
}

/** Averages the signal wherever the person stops, and compares that with earlier stops. */
export function createSpots(): Spots {
  let stop: Stop | null = null;
  let earlier: { last: Level; best: Level } | null = null;

  return {
    rest(at) {
      if (stop === null || at - stop.lastAt > LEAVE_AFTER_MS) {
        const last = levelOf(stop);
        if (last) earlier = { last, best: earlier && earlier.best.dbm > last.dbm ? earlier.best : last };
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
        versusLast: earlier && compareLevels(level, earlier.last),
        versusBest: earlier && VERSUS_BEST[compareLevels(level, earlier.best)],
      };
    },
  };
}
