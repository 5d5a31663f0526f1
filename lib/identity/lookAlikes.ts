import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { LOST_AFTER_MS } from '@/lib/radar/formulas';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { hasStopped, isPaceKnown, levelStepDb, mayContinue, overdueAfterMs } from './handover';
import { type Likeness, areOnePair } from './likeness';

/** Gives the target's own address, and any second look-alike, time to be heard first. */
export const SETTLE_MS = 2 * SECOND_MS;
const FORGET_AFTER_MS = 2 * MINUTE_MS;

export interface LookAlike {
  device: NearbyDevice;
  likeness: Likeness;
  noticedAt: number;
  /** Null until it is known whether it continues an earlier address. */
  originId: string | null;
  /** It has gone on under another address. */
  isSucceeded: boolean;
  /** The addresses that it may continue, nearest in level first. */
  earlier: LookAlike[];
}

/** The devices that resemble a target, traced through their changes of address. */
export interface LookAlikes {
  get(deviceId: string): LookAlike | undefined;
  all(): LookAlike[];
  add(device: NearbyDevice, likeness: Likeness): void;
  remove(deviceId: string): void;
  /**
   * Reports a newcomer once all that it might continue have stopped, and again if one of those turns out not
   * to have. `isKept` spares a silent one from being forgotten.
   */
  trace(now: number, isKept: (lookAlike: LookAlike) => boolean): LookAlike[];
}

export const isPresent = ({ device, isSucceeded }: LookAlike, now: number): boolean =>
  !isSucceeded && (now - device.lastSeenAt <= LOST_AFTER_MS || !hasStopped(device, now));

/** One address for each pair of AirPods. */
export const onePerPair = (lookAlikes: LookAlike[]): LookAlike[] =>
  lookAlikes.filter(
    ({ device }, index) => !lookAlikes.slice(0, index).some((other) => areOnePair(other.device, device)),
  );

const isRefuted = ({ device, earlier }: LookAlike): boolean =>
  earlier.some((other) => other.device.lastSeenAt > device.firstSeenAt);

export function createLookAlikes(): LookAlikes {
  const byAddress = new Map<string, LookAlike>();

  /** False while it is too early to say. */
  function settle(lookAlike: LookAlike, now: number): boolean {
    const { device } = lookAlike;
    if (now - lookAlike.noticedAt < SETTLE_MS) return false;
    const earlier = [...byAddress.values()].filter((other) => mayContinue(other.device, device));
    // If the two are one device they share a pace, and the newcomer's may be the better known.
    const isOver = ({ device: other }: LookAlike): boolean =>
      hasStopped(other, now) || (!isPaceKnown(other) && now - other.lastSeenAt > overdueAfterMs(device));
    if (!earlier.every(isOver)) return false;
    earlier.sort((a, b) => levelStepDb(a.device, device) - levelStepDb(b.device, device));
    const predecessor = earlier.find(({ isSucceeded }) => !isSucceeded);
    if (predecessor) predecessor.isSucceeded = true;
    lookAlike.originId = predecessor?.originId ?? device.deviceId;
    lookAlike.earlier = earlier;
    return true;
  }

  return {
    get: (deviceId) => byAddress.get(deviceId),
    all: () => [...byAddress.values()],
    add(device, likeness) {
      const known = byAddress.get(device.deviceId);
      if (known) return void Object.assign(known, { device, likeness, isSucceeded: false });
      const unsettled = { originId: null, isSucceeded: false, earlier: [] };
      byAddress.set(device.deviceId, { device, likeness, noticedAt: device.firstSeenAt, ...unsettled });
    },
    remove: (deviceId) => void byAddress.delete(deviceId),
    trace(now, isKept) {
      const traced: LookAlike[] = [];
      byAddress.forEach((lookAlike, deviceId) => {
        const isOld = now - lookAlike.device.lastSeenAt > FORGET_AFTER_MS;
        if (isOld && !isKept(lookAlike)) return void byAddress.delete(deviceId);
        if (isRefuted(lookAlike)) {
          lookAlike.earlier.forEach((other) => (other.isSucceeded &&= other.originId !== lookAlike.originId));
          Object.assign(lookAlike, { originId: null, earlier: [] });
        }
        if (lookAlike.originId === null && settle(lookAlike, now)) traced.push(lookAlike);
      });
      return traced;
    },
  };
}
