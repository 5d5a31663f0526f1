import { compare } from './compare';
import type { Comparison, SlowDevice } from './reading';

const SLOW_FROM_MS = 2500;
/** A scan response, or the same advertisement on another channel, follows within this time. */
const SAME_EVENT_MS = 50;
/** How far from its schedule a packet may arrive. */
const TOLERANCE_MS = 200;
/** A longer gap is an absence, and says nothing of the interval. */
const LONGEST_GAP_MS = 65_000;
const FEWEST_GAPS = 2;
const KEPT_GAPS = 5;
/** After this many missed packets in a row, the next is no longer promised. */
const MOST_MISSED = 3;
const STEP_MARGIN_DB = 4;

interface AdvertisingInterval {
  /** `restMs` is how long the phone has been at rest. */
  hear(at: number, rssi: number, restMs: number): void;
  /** Keeps the interval, and forgets the last packet. */
  interrupt(): void;
  slowAt(now: number): SlowDevice | null;
}

/** Lost packets make a gap a whole number of intervals. */
function fits(gapMs: number, everyMs: number): boolean {
  const intervals = Math.max(1, Math.round(gapMs / everyMs));
  return Math.abs(gapMs - intervals * everyMs) <= TOLERANCE_MS;
}

/** A fast device that is seldom heard leaves long gaps too, but they are not multiples of the shortest. */
function slowIntervalOf(gapsMs: number[]): number | null {
  const shortestMs = Math.min(...gapsMs);
  if (gapsMs.length < FEWEST_GAPS || shortestMs < SLOW_FROM_MS) return null;
  return gapsMs.every((gapMs) => fits(gapMs, shortestMs)) ? shortestMs : null;
}

/** Learns the advertising interval of a slow device from the gaps between its packets. */
export function createAdvertisingInterval(): AdvertisingInterval {
  let gapsMs: number[] = [];
  let everyMs: number | null = null;
  let last: { at: number; rssi: number } | null = null;
  let lastStep: Comparison | null = null;

  return {
    hear(at, rssi, restMs) {
      const gapMs = at - (last?.at ?? -Infinity);
      if (gapMs < SAME_EVENT_MS) return;
      if (gapMs <= LONGEST_GAP_MS) {
        gapsMs = [...gapsMs, gapMs].slice(-KEPT_GAPS);
        if (everyMs === null || !fits(gapMs, everyMs)) everyMs = slowIntervalOf(gapsMs);
      }
      const step = last && compare(rssi, last.rssi, STEP_MARGIN_DB);
      // Two packets heard at one place differ by noise alone.
      lastStep = restMs >= gapMs && step !== 'same' ? null : step;
      last = { at, rssi };
    },
    interrupt() {
      last = null;
    },
    slowAt(now) {
      if (everyMs === null || last === null) return null;
      const missed = Math.max(0, Math.floor((now - last.at - TOLERANCE_MS) / everyMs));
      return missed > MOST_MISSED ? null : { everyMs, nextDueAt: last.at + (missed + 1) * everyMs, lastStep };
    },
  };
}
