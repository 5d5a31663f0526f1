import type { PhoneSystem } from '@/types/phone';

/** What this phone keeps from the Scanner, or null if it hides nothing. */
export function hiddenBeaconsNote({
  os,
  needsLocation,
}: PhoneSystem & { needsLocation: boolean }): string | null {
  if (os === 'ios')
    return 'An iPhone hides iBeacons and all other Apple data from apps. Eddystone and AltBeacon are shown.';
  return needsLocation
    ? null
    : 'Android hides iBeacon and Eddystone beacons from this app, because it does not ask for your location. AltBeacon is shown.';
}
