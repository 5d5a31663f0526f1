import type { Acceleration } from '@/types/radar';

import { createSeries } from './series';

const WINDOW_MS = 2000;
/** Over the window, a phone held still spreads by about 0.02 g and a walker's by about 0.3 g. */
const MOVING_ABOVE_G = 0.08;
/** Fewer samples than this much time holds could miss a step. */
const JUDGE_AFTER_MS = 1000;
const AXES = ['x', 'y', 'z'] as const;

interface Motion {
  add(at: number, acceleration: Acceleration): void;
  /** Null until samples have come for a moment, and again once they stop. */
  isMoving(now: number): boolean | null;
}

/** Each axis counts by itself, so that tilting or turning the phone is movement although the total stays 1 g. */
export function createMotion(): Motion {
  const axes = AXES.map((name) => ({
    name,
    values: createSeries(WINDOW_MS),
    squares: createSeries(WINDOW_MS),
  }));
  let firstAt = -Infinity;
  let lastAt = -Infinity;
  let spreadG = 0;

  const hasStopped = (now: number): boolean => now - lastAt >= WINDOW_MS;

  return {
    add(at, acceleration) {
      if (!AXES.every((name) => Number.isFinite(acceleration[name] ** 2))) return;
      if (hasStopped(at)) firstAt = at;
      lastAt = at;
      let variance = 0;
      for (const { name, values, squares } of axes) {
        values.add(at, acceleration[name]);
        squares.add(at, acceleration[name] ** 2);
        variance += squares.mean(at - WINDOW_MS, at) - values.mean(at - WINDOW_MS, at) ** 2;
      }
      spreadG = Math.sqrt(Math.max(0, variance));
    },
    isMoving: (now) =>
      hasStopped(now) || lastAt - firstAt < JUDGE_AFTER_MS ? null : spreadG > MOVING_ABOVE_G,
  };
}
