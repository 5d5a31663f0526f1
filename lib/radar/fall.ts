const WEAK_BELOW_DBM = -80;
const FALLEN_BY_DB = 5;
/** The earlier level is an average over about this long. */
const EARLIER_MS = 20_000;
/** A silence counts for no more than this, so that a stray packet at the edge of range leaves the fall standing. */
const LONGEST_STEP_MS = 3000;

interface Fall {
  hear(at: number, smoothed: number): void;
  hadFallen(): boolean;
}

/** Tells a signal that faded away from one that stopped, which may have been weak all along. */
export function createFall(): Fall {
  let last: { at: number; smoothed: number; earlier: number } | null = null;
  return {
    hear(at, smoothed) {
      last ??= { at, smoothed, earlier: smoothed };
      const weight = 1 - Math.exp(-Math.min(at - last.at, LONGEST_STEP_MS) / EARLIER_MS);
      last = { at, smoothed, earlier: last.earlier + weight * (smoothed - last.earlier) };
    },
    hadFallen: () =>
      last !== null && last.smoothed < WEAK_BELOW_DBM && last.earlier - last.smoothed >= FALLEN_BY_DB,
  };
}
