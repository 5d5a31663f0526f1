interface Average {
  /** `elapsedMs` is the time that the value stands for. Returns its share of the new average. */
  add(value: number, elapsedMs: number): number;
  value(): number;
}

/** The weight of a value that stands for `elapsedMs`, in an average over about `overMs`. */
export function weightOf(elapsedMs: number, overMs: number): number {
  return 1 - Math.exp(-elapsedMs / overMs);
}

/** The first value has no gap before it to go by. */
const FIRST_ELAPSED_MS = 500;

/** An exponential average over time, not over packets, so it lags no more when packets are few. */
export function createAverage(overMs: number, first: number): Average {
  let average = first;
  let totalWeight = weightOf(FIRST_ELAPSED_MS, overMs);
  return {
    add(value, elapsedMs) {
      const weight = weightOf(elapsedMs, overMs);
      totalWeight += weight * (1 - totalWeight);
      const share = weight / totalWeight;
      average += share * (value - average);
      return share;
    },
    value: () => average,
  };
}
