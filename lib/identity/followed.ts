import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { LOST_AFTER_MS } from '@/lib/radar/formulas';
import { SECOND_MS } from '@/utils/time';

import { hasStopped, isSureHandover, mayContinue } from './handover';
import { areOnePair } from './likeness';
import { type LookAlike, onePerPair } from './lookAlikes';
import type { Evidence } from './match';

/** A connection is read twice a second. */
const CONNECTION_QUIET_MS = 3 * SECOND_MS;
/** The other bud takes over before the signal counts as lost, but not at every short gap. */
const OTHER_BUD_AFTER_MS = 6 * SECOND_MS;

/** The one address whose signal a job takes for the target's. */
export interface Followed {
  deviceId: string;
  by: Evidence;
  /** Null while it has been heard only over a connection. */
  device: NearbyDevice | null;
  since: number;
  heardAt: number;
  /** The address that seemed to hand over to this one. */
  before?: Followed;
}

export interface Move {
  to: Followed;
  /** Whether the trail and Best still apply. */
  isSameDevice: boolean;
}

export function following(device: NearbyDevice, by: Evidence, before?: Followed): Followed {
  return {
    deviceId: device.deviceId,
    by,
    device,
    since: device.firstSeenAt,
    heardAt: device.lastSeenAt,
    before,
  };
}

export const isSurelyTarget = ({ by }: Followed): boolean => by === 'address' || by === 'handover';

/** The followed device, unless it was last heard over a connection. */
const advertiserOf = (followed: Followed | null): NearbyDevice | null =>
  followed?.device && followed.device.lastSeenAt === followed.heardAt ? followed.device : null;

export function isQuiet(followed: Followed | null, now: number): boolean {
  const device = advertiserOf(followed);
  return device ? hasStopped(device, now) : !followed || now - followed.heardAt > CONNECTION_QUIET_MS;
}

export function mayBeNextAddress(followed: Followed | null, device: NearbyDevice): boolean {
  const earlier = advertiserOf(followed);
  return earlier !== null && mayContinue(earlier, device);
}

export const isOtherBud = (followed: Followed | null, device: NearbyDevice | null): boolean =>
  Boolean(device && followed?.device && followed.device !== device && areOnePair(followed.device, device));

/** An address that is heard again had not handed over after all. The target's own returns by itself. */
export function returnFromFalseHandover(followed: Followed | null): Move | null {
  const before = followed?.before;
  if (!followed || !before?.device || before.by === 'address') return null;
  const heardAt = before.device.lastSeenAt;
  if (heardAt <= followed.since || isOtherBud(followed, before.device)) return null;
  return { to: { ...before, heardAt }, isSameDevice: false };
}

interface Field {
  /** The look-alikes in range that are not known to be someone else's. */
  unclaimed: LookAlike[];
  isDoubtful(lookAlike: LookAlike): boolean;
  mayBeAnotherSaved(device: NearbyDevice): boolean;
}

/** Once the followed address is quiet: the one device that the evidence points to, if there is just one. */
export function takeUp(followed: Followed | null, field: Field, now: number): Move | null {
  const { unclaimed, isDoubtful, mayBeAnotherSaved } = field;
  function soleOf(pool: LookAlike[]): NearbyDevice | null {
    const [only, ...more] = onePerPair(pool.sort((a, b) => b.device.lastSeenAt - a.device.lastSeenAt));
    const isClear = only && more.length === 0 && only.originId !== null && !isDoubtful(only);
    return isClear && !hasStopped(only.device, now) ? only.device : null;
  }

  if (followed) {
    const quietMs = now - followed.heardAt;
    const asGuess = isSurelyTarget(followed) ? 'likeness' : followed.by;
    const successors = unclaimed.filter(({ device }) => mayBeNextAddress(followed, device));
    const next = soleOf(successors);
    if (next && followed.device) {
      const isSure = isSurelyTarget(followed) && isSureHandover(followed.device, next);
      return { to: following(next, isSure ? 'handover' : asGuess, followed), isSameDevice: true };
    }
    const bud = unclaimed.find(({ device }) => isOtherBud(followed, device) && !hasStopped(device, now));
    if (bud && quietMs > OTHER_BUD_AFTER_MS)
      return { to: following(bud.device, asGuess), isSameDevice: true };
    if (successors.length > 0 || quietMs <= LOST_AFTER_MS) return null;
  }
  const alike = soleOf(unclaimed.filter(({ likeness }) => likeness === 'model'));
  return alike && !mayBeAnotherSaved(alike)
    ? { to: following(alike, 'likeness'), isSameDevice: false }
    : null;
}
