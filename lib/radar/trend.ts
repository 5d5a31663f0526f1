import type { Arrow } from '@/types/radar';

import { ARROW_WINDOW_MS, arrowOf } from './formulas';
import { createSeries } from './series';

/** The present level is the mean of the packets this close to the newest. */
const PRESENT_MS = ARROW_WINDOW_MS / 2;
/** How far back the lead and the travel look. Both stop where the arrow's recent window starts. */
const LEAD_FROM_MS = 3 * ARROW_WINDOW_MS;
const TRAVEL_FROM_MS = 4 * ARROW_WINDOW_MS;
/** A change that has shrunk to this is already over, whatever the lagging means say. */
const STILL_HOLDS_DB = 2;
/** Whole-dBm readings hide steps of about this size, so the usual step is never less. */
const ROUNDING_STEP_DB = 0.25;
const FIRM_ABOVE_SCORE = 3;

interface Trend {
  /** `level` is the sample as it went into the smoothing. */
  add(at: number, level: number, smoothed: number): void;
  arrowAt(now: number): Arrow;
  /** Whether a noisy signal bears the arrow out. */
  supports(arrow: 'warmer' | 'colder', now: number): boolean;
}

export function createTrend(): Trend {
  const levels = createSeries(PRESENT_MS);
  const stepSizes = createSeries(2 * ARROW_WINDOW_MS);
  const smoothedLevels = createSeries(TRAVEL_FROM_MS);
  const smoothedSquares = createSeries(TRAVEL_FROM_MS);
  let newestAt = 0;
  let newestLevel: number | null = null;

  /** The standard deviation before the change: a walk is usually under way by then, a still signal level. */
  function travelDb(now: number): number {
    const after = now - TRAVEL_FROM_MS;
    const upTo = now - ARROW_WINDOW_MS;
    return Math.sqrt(Math.max(0, smoothedSquares.mean(after, upTo) - smoothedLevels.mean(after, upTo) ** 2));
  }

  /** The largest step in usual steps: a walk changes the level bit by bit, a hand or a channel in one jump. */
  function abruptness(now: number): number {
    const after = now - 2 * ARROW_WINDOW_MS;
    return stepSizes.max(after, now) / (stepSizes.mean(after, now) + ROUNDING_STEP_DB);
  }

  return {
    add(at, level, smoothed) {
      levels.add(at, level);
      stepSizes.add(at, Math.abs(level - (newestLevel ?? level)));
      smoothedLevels.add(at, smoothed);
      smoothedSquares.add(at, smoothed * smoothed);
      newestAt = at;
      newestLevel = level;
    },
    arrowAt(now) {
      const split = now - ARROW_WINDOW_MS;
      return arrowOf(smoothedLevels.mean(split, now) - smoothedLevels.mean(split - ARROW_WINDOW_MS, split));
    },
    supports(arrow, now) {
      const sign = arrow === 'warmer' ? 1 : -1;
      const present = levels.mean(newestAt - PRESENT_MS, newestAt);
      const leadDb = (fromMs: number): number =>
        sign * (present - smoothedLevels.mean(now - fromMs, now - ARROW_WINDOW_MS));
      return (
        leadDb(2 * ARROW_WINDOW_MS) > STILL_HOLDS_DB &&
        leadDb(LEAD_FROM_MS) + travelDb(now) - abruptness(now) > FIRM_ABOVE_SCORE
      );
    },
  };
}
