import type { NearbyDevice } from '@/lib/ble/nearbyDevice';

/** Fades and a turned back only take away, so the upper readings say most about how near a device is. */
const SHARE_BELOW = 0.8;

/** How strong a device has been in the last minute in which it was heard, in dBm. */
export function strengthOf({ history: { rssis }, smoothedRssi }: NearbyDevice): number {
  return [...rssis].sort((a, b) => a - b)[Math.floor(SHARE_BELOW * rssis.length)] ?? smoothedRssi;
}
