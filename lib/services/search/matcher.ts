import { areSimilarUnnamed, looksAlike } from '@/lib/ble/fingerprint';
import { LOST_AFTER_MS, barOf } from '@/lib/radar/formulas';
import type { Match } from '@/lib/stores/search';
import type { NearbyDevice } from '@/types/listening';
import type { Fingerprint } from '@/types/records';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

/** Gives the saved address, and any second look-alike, time to be heard before one is followed. */
const SETTLE_MS = 2 * SECOND_MS;
/** How long the followed address must be quiet before another can be taken for its successor. */
const QUIET_MS = 3 * SECOND_MS;
/** A device that changes its address has not moved, so its signal is about the same. */
const SAME_PLACE_DB = 15;
const FORGET_AFTER_MS = 2 * MINUTE_MS;

/** Decides which one address is the target. */
export interface Matcher {
  /** True if the packet is the followed device's. */
  hear(device: NearbyDevice): boolean;
  /** May take up a look-alike, so it is called as time passes. */
  review(now: number): Match;
  followedId(): string | null;
  choose(deviceId: string): void;
  /** "Not this one". */
  ruleOut(deviceId: string): void;
}

interface Contender {
  device: NearbyDevice;
  firstHeardAt: number;
  firstRssi: number;
  /** Heard alongside the followed device, so it cannot be that device under a new address. */
  isSeparate: boolean;
}

export function createMatcher(target: Fingerprint, ruledOut: Set<string>): Matcher {
  const contenders = new Map<string, Contender>();
  const isNamed = target.advertisedName !== null;
  let followed: { deviceId: string; by: Match['by']; heardAt: number; rssi: number } | null = null;

  function follow({ deviceId, lastSeenAt, smoothedRssi }: NearbyDevice, by: Match['by']): void {
    contenders.delete(deviceId);
    followed = { deviceId, by, heardAt: lastSeenAt, rssi: smoothedRssi };
  }

  function hear(device: NearbyDevice): boolean {
    const { deviceId } = device;
    if (deviceId === target.deviceId || deviceId === followed?.deviceId) {
      if (followed && followed.deviceId !== deviceId) ruledOut.add(followed.deviceId);
      follow(device, deviceId === target.deviceId ? 'address' : (followed?.by ?? null));
      contenders.forEach((contender) => (contender.isSeparate = true));
      return true;
    }
    if (ruledOut.has(deviceId)) return false;
    const known = contenders.get(deviceId);
    if (known) known.device = device;
    else if (isNamed ? looksAlike(target, device) : areSimilarUnnamed(target, device)) {
      // A device that was around earlier is no successor, however late this scan first lets it through.
      const isSeparate = followed !== null && device.firstSeenAt < followed.heardAt;
      const first = { firstHeardAt: device.lastSeenAt, firstRssi: device.rssi };
      contenders.set(deviceId, { device, isSeparate, ...first });
    }
    return false;
  }

  function namedCandidates(present: Contender[], now: number): Contender[] {
    const quietMs = followed ? now - followed.heardAt : Infinity;
    if (quietMs < QUIET_MS) return followed?.by === 'name' ? present : [];
    const fresh = present.filter(({ isSeparate }) => !isSeparate);
    const [only] = fresh;
    if (fresh.some(({ firstHeardAt }) => now - firstHeardAt < SETTLE_MS) && fresh.length === 1) return [];
    if (only && fresh.length === 1) {
      follow(only.device, 'name');
      return present.filter((contender) => contender !== only);
    }
    return fresh.length > 0 || quietMs > LOST_AFTER_MS || followed?.by === 'name' ? present : [];
  }

  function unnamedSuccessor(present: Contender[], now: number): Contender[] {
    if (!followed || now - followed.heardAt < QUIET_MS) return [];
    const { heardAt, rssi } = followed;
    const successors = present.filter(
      ({ device, isSeparate, firstHeardAt, firstRssi }) =>
        !isSeparate &&
        device.advertisedName === null &&
        firstHeardAt - heardAt <= LOST_AFTER_MS &&
        Math.abs(firstRssi - rssi) <= SAME_PLACE_DB,
    );
    return successors.length === 1 ? successors : [];
  }

  return {
    hear,
    followedId: () => followed?.deviceId ?? null,
    review(now) {
      const present: Contender[] = [];
      contenders.forEach((contender, deviceId) => {
        const quietMs = now - contender.device.lastSeenAt;
        if (quietMs > FORGET_AFTER_MS) contenders.delete(deviceId);
        else if (quietMs <= LOST_AFTER_MS) present.push(contender);
      });
      const offered = isNamed ? namedCandidates(present, now) : unnamedSuccessor(present, now);
      return {
        by: followed?.by ?? null,
        deviceId: followed?.deviceId ?? null,
        candidates: offered.map(({ device }) => ({
          deviceId: device.deviceId,
          bar: Math.round(barOf(device.smoothedRssi)),
        })),
      };
    },
    choose(deviceId) {
      const chosen = contenders.get(deviceId);
      if (chosen) follow(chosen.device, 'choice');
      else if (followed?.deviceId === deviceId && followed.by === 'name') followed.by = 'choice';
    },
    ruleOut(deviceId) {
      ruledOut.add(deviceId);
      contenders.delete(deviceId);
      if (followed?.deviceId !== deviceId) return;
      followed = null;
      // Being heard alongside the wrong device says nothing against them.
      contenders.forEach((contender) => (contender.isSeparate = false));
    },
  };
}
