import type { Tracker } from '@/lib/protocols/trackers';
import type { TrackerSighting } from '@/types/records';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

const TRAVELLING_AFTER = { spanMs: 10 * MINUTE_MS, scans: 3 };
/** After a gap this long, a tag's story starts again. */
const SAME_JOURNEY_MS = 12 * HOUR_MS;
const STILL_NEAR_MS = 2 * MINUTE_MS;

interface Hearing {
  deviceId: string;
  tracker: Tracker;
  at: number;
  isFirstInScan: boolean;
}

export function withHearing(before: TrackerSighting | undefined, hearing: Hearing): TrackerSighting {
  const { deviceId, tracker, at, isFirstInScan } = hearing;
  // A sighting in the future means that the clock was changed, so its times cannot be added to.
  const journey = before && at >= before.lastSeen && at - before.lastSeen <= SAME_JOURNEY_MS ? before : null;
  return {
    deviceId,
    type: tracker.type,
    label: tracker.label,
    canSound: tracker.canSound,
    firstSeen: journey?.firstSeen ?? at,
    lastSeen: at,
    count: journey ? journey.count + Number(isFirstInScan) : 1,
    ignored: before?.ignored ?? false,
  };
}

export function isTravellingWithYou({ firstSeen, lastSeen, count }: TrackerSighting, now: number): boolean {
  const isLongEnough = lastSeen - firstSeen >= TRAVELLING_AFTER.spanMs && count >= TRAVELLING_AFTER.scans;
  return isLongEnough && now - lastSeen <= SAME_JOURNEY_MS;
}

export function isStillNear({ lastSeen }: TrackerSighting, now: number): boolean {
  return lastSeen <= now + MINUTE_MS && now - lastSeen <= STILL_NEAR_MS;
}
