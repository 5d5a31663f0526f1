import type { PhoneSystem } from '@/types/phone';

const ANDROID_12 = 31;

/** Whether the system ties scanning to the location permission and to Location being switched on. */
export function scanNeedsLocation({ os, apiLevel, beaconBuild }: PhoneSystem): boolean {
  return os === 'android' && (apiLevel < ANDROID_12 || beaconBuild);
}
