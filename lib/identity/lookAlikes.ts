import { LOST_AFTER_MS, barOf } from '@/lib/radar/formulas';
import type { NearbyDevice } from '@/types/listening';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { hasStopped, levelStepDb, mayContinue } from './handover';
import { type Likeness, areOnePair } from './likeness';
import type { Candidate } from './match';

/** Gives the target's own address, and any second look-alike, time to be heard first. */
const SETTLE_MS = 2 * SECOND_MS;
const FORGET_AFTER_MS = 2 * MINUTE_MS;

export interface LookAlike {
  device: NearbyDevice;
  likeness: Likeness;
  noticedAt: number;
  /** Null until it is known whether it continues an earlier address. */
  originId: string | null;
  /** It has gone on under another address. */
  isSucceeded: boolean;
  /** Its level when it settled, by which a list keeps its order. */
  settledRssi: number;
}

/** Where a look-alike may have come from, once all that it might continue have stopped. */
export interface Origin {
  lookAlike: LookAlike;
  /** Nearest in level first. */
  earlier: LookAlike[];
}

/** The devices that resemble a target, traced through their changes of address. */
export interface LookAlikes {
  get(deviceId: string): LookAlike | undefined;
  all(): LookAlike[];
  add(device: NearbyDevice, likeness: Likeness): void;
  remove(deviceId: string): void;
  /** Reports each newcomer once. `isKept` spares a silent one from being forgotten. */
  trace(now: number, isKept: (lookAlike: LookAlike) => boolean): Origin[];
}

export const isPresent = ({ device, isSucceeded }: LookAlike, now: number): boolean =>
  !isSucceeded && (now - device.lastSeenAt <= LOST_AFTER_MS || !hasStopped(device, now));

/** One address for each pair of AirPods. */
export const onePerPair = (lookAlikes: LookAlike[]): LookAlike[] =>
  lookAlikes.filter(
    ({ device }, index) => !lookAlikes.slice(0, index).some((other) => areOnePair(other.device, device)),
  );

export function candidateOf({ device, likeness, originId }: LookAlike, isNeighbour: boolean): Candidate {
  const { deviceId, name, product } = device;
  const bar = Math.round(barOf(device.smoothedRssi));
  const isSameModel = likeness === 'model';
  return { deviceId, originId: originId ?? deviceId, name, product, bar, isSameModel, isNeighbour };
}

export function createLookAlikes(): LookAlikes {
  const byAddress = new Map<string, LookAlike>();

  function originOf(lookAlike: LookAlike, now: number): Origin | null {
    const { device } = lookAlike;
    if (now - lookAlike.noticedAt < SETTLE_MS) return null;
    const earlier = [...byAddress.values()].filter((other) => mayContinue(other.device, device));
    if (!earlier.every((other) => hasStopped(other.device, now))) return null;
    earlier.sort((a, b) => levelStepDb(a.device, device) - levelStepDb(b.device, device));
    const predecessor = earlier.find(({ isSucceeded }) => !isSucceeded) ?? earlier[0];
    if (predecessor) predecessor.isSucceeded = true;
    lookAlike.originId = predecessor?.originId ?? device.deviceId;
    lookAlike.settledRssi = device.smoothedRssi;
    return { lookAlike, earlier };
  }

  return {
    get: (deviceId) => byAddress.get(deviceId),
    all: () => [...byAddress.values()],
    add(device, likeness) {
      const known = byAddress.get(device.deviceId);
      if (known) return void Object.assign(known, { device, likeness, isSucceeded: false });
      const unsettled = { originId: null, isSucceeded: false, settledRssi: device.smoothedRssi };
      byAddress.set(device.deviceId, { device, likeness, noticedAt: device.lastSeenAt, ...unsettled });
    },
    remove: (deviceId) => void byAddress.delete(deviceId),
    trace(now, isKept) {
      const origins: Origin[] = [];
      byAddress.forEach((lookAlike, deviceId) => {
        const isOld = now - lookAlike.device.lastSeenAt > FORGET_AFTER_MS;
        if (isOld && !isKept(lookAlike)) return void byAddress.delete(deviceId);
        const origin = lookAlike.originId === null ? originOf(lookAlike, now) : null;
        if (origin) origins.push(origin);
      });
      return origins;
    },
  };
}
