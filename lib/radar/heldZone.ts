import type { Zone } from './reading';

const HOLD_MS = 1000;

interface HeldZone {
  update(at: number, zone: Zone): void;
  at(now: number): Zone;
}

/** Follows the zone once a change has held for a second, so that the label does not flicker. */
export function createHeldZone(first: Zone): HeldZone {
  let shown = first;
  let latest = first;
  let latestSince = -Infinity;

  const shownAt = (now: number): Zone => (now - latestSince >= HOLD_MS ? latest : shown);

  return {
    update(at, zone) {
      if (zone === latest) return;
      shown = shownAt(at);
      latest = zone;
      latestSince = at;
    },
    at: shownAt,
  };
}
