import { createAverage } from './average';

const WEAK_BELOW_DBM = -80;
const FALLEN_BY_DB = 4;
/** The fall is the average level over about the first of these times, less that over the second. */
const EARLIER_MS = 30_000;
const LATEST_MS = 3000;
/** A silence counts for no more than this, so that a stray packet at the edge of range leaves the fall standing. */
const LONGEST_GAP_MS = 3000;

export interface Fall {
  hear(at: number, level: number): void;
  hadFallen(lastSmoothed: number): boolean;
}

/** Tells a signal that faded away from one that stopped, which may have been weak all along. */
export function createFall(firstAt: number, firstRssi: number): Fall {
  const earlier = createAverage(EARLIER_MS, firstRssi);
  const latest = createAverage(LATEST_MS, firstRssi);
  let lastAt = firstAt;
  return {
    hear(at, level) {
      const gapMs = Math.min(at - lastAt, LONGEST_GAP_MS);
      earlier.add(level, gapMs);
      latest.add(level, gapMs);
      lastAt = at;
    },
    hadFallen: (lastSmoothed) =>
      lastSmoothed < WEAK_BELOW_DBM && earlier.value() - latest.value() >= FALLEN_BY_DB,
  };
}
