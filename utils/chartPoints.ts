import { SECOND_MS } from './time';

/** A null value is a gap in the line. */
export type ChartPoint = { offsetMs: number; value: number | null };

/** A line is broken where nothing came for longer than this. */
const GAP_MS = 5 * SECOND_MS;

/** The readings of the last `spanMs`, on an axis that always covers that span and ends at `now`. */
export function recentPoints(times: number[], values: number[], now: number, spanMs: number): ChartPoint[] {
  const points: ChartPoint[] = [{ offsetMs: -spanMs, value: null }];
  let lastOffsetMs = -spanMs;
  times.forEach((time, index) => {
    const offsetMs = Math.min(-1, time - now);
    if (offsetMs <= lastOffsetMs) return;
    if (offsetMs - lastOffsetMs > GAP_MS) points.push({ offsetMs: offsetMs - 1, value: null });
    points.push({ offsetMs, value: values[index] ?? null });
    lastOffsetMs = offsetMs;
  });
  return [...points, { offsetMs: 0, value: null }];
}

/** A line needs two points, so a value with a gap on both sides is also given as a `dot`. */
export function withDots(points: ChartPoint[]): (ChartPoint & { dot: number | null })[] {
  const isGap = (index: number): boolean => (points[index]?.value ?? null) === null;
  return points.map((point, index) => ({
    ...point,
    dot: isGap(index - 1) && isGap(index + 1) ? point.value : null,
  }));
}

export function formatSecondsBack(offsetMs: number): string {
  const seconds = Math.round(-offsetMs / SECOND_MS);
  return seconds === 0 ? 'now' : `−${seconds} s`;
}
