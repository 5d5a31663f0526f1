import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { zoneOf } from '@/lib/radar/formulas';
import { SECOND_MS } from '@/utils/time';

import { SAME_PLACE_DB, likenessOf } from './likeness';

const RECENT_GAPS = 40;
const USUAL_GAPS_MISSED = 3;
/** Scans that listen only part of the time, and faint signals, leave gaps far above the usual one. */
const LONGEST_GAP_MARGIN = 1.5;
const OVERDUE_RANGE_MS = { min: 2 * SECOND_MS, max: 40 * SECOND_MS };
/** Until there are two gaps to go by, the device may be a slow one. */
const UNKNOWN_PACE_MS = 20 * SECOND_MS;
const FIRST_READINGS = 5;
/** Earbuds report their batteries in steps of up to this much. */
const BATTERY_STEP_PERCENT = 10;

export const isPaceKnown = ({ history }: NearbyDevice): boolean => history.times.length > 2;

/** How long a silence has to be, for this device, before it can mean that the address has stopped. */
export function overdueAfterMs(device: NearbyDevice): number {
  if (!isPaceKnown(device)) return UNKNOWN_PACE_MS;
  const recent = device.history.times.slice(-RECENT_GAPS - 1);
  const gaps = recent.slice(1).map((time, index) => time - (recent[index] ?? time));
  gaps.sort((a, b) => a - b);
  const [usualMs = 0, longestMs = 0] = [gaps[gaps.length >> 1], gaps.at(-1)];
  const overdueMs = Math.max(USUAL_GAPS_MISSED * usualMs, LONGEST_GAP_MARGIN * longestMs);
  return Math.min(OVERDUE_RANGE_MS.max, Math.max(OVERDUE_RANGE_MS.min, overdueMs));
}

export function hasStopped(device: NearbyDevice, now: number): boolean {
  const quietMs = now - device.lastSeenAt;
  return quietMs > OVERDUE_RANGE_MS.min && quietMs > overdueAfterMs(device);
}

/** A single reading can be a deep fade, so several are averaged while they are still kept. */
function startingLevel({ history: { times, rssis }, firstSeenAt, firstRssi }: NearbyDevice): number {
  if (times[0] !== firstSeenAt) return firstRssi;
  const first = rssis.slice(0, FIRST_READINGS);
  return first.reduce((sum, rssi) => sum + rssi, 0) / first.length;
}

export const levelStepDb = (earlier: NearbyDevice, later: NearbyDevice): number =>
  Math.abs(startingLevel(later) - earlier.smoothedRssi);

function batteriesDiffer({ product: earlier }: NearbyDevice, { product: later }: NearbyDevice): boolean {
  const stepOf = (side: 'left' | 'right'): number =>
    Math.abs((earlier.battery?.[side] ?? NaN) - (later.battery?.[side] ?? NaN));
  return stepOf('left') > BATTERY_STEP_PERCENT || stepOf('right') > BATTERY_STEP_PERCENT;
}

/** Whether `later` began as `earlier` fell silent, alike and at about its level, as when an address changes. */
export function mayContinue(earlier: NearbyDevice, later: NearbyDevice): boolean {
  const gapMs = later.firstSeenAt - earlier.lastSeenAt;
  return (
    earlier !== later &&
    gapMs >= 0 &&
    gapMs <= OVERDUE_RANGE_MS.max &&
    likenessOf(earlier, later) !== null &&
    !batteriesDiffer(earlier, later) &&
    gapMs <= overdueAfterMs(earlier) &&
    levelStepDb(earlier, later) <= SAME_PLACE_DB
  );
}

/**
 * Whether a change of address is the only likely story. At the edge of range, one device fades as another
 * comes into hearing; a device heard only once or twice may have stopped long before; and one that no longer shows what it is may be something else.
 */
export function isSureHandover(earlier: NearbyDevice, later: NearbyDevice): boolean {
  const [before, after] = [earlier.product, later.product];
  return (
    isPaceKnown(earlier) &&
    zoneOf(earlier.smoothedRssi) !== 'Far' &&
    before.kind === after.kind &&
    before.model === after.model
  );
}
