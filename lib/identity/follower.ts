import { LOST_AFTER_MS } from '@/lib/radar/formulas';
import type { NearbyDevice } from '@/types/listening';
import type { Fingerprint } from '@/types/records';
import { SECOND_MS } from '@/utils/time';

import { addressesOf, fingerprintOf, mergeFingerprints } from './fingerprint';
import { hasStopped, mayContinue } from './handover';
import { areOnePair, likenessOf } from './likeness';
import {
  type LookAlike,
  type Origin,
  candidateOf,
  createLookAlikes,
  isPresent,
  onePerPair,
} from './lookAlikes';
import type { Candidate, Evidence, Match } from './match';

/** A connection is read twice a second. */
const CONNECTION_QUIET_MS = 3 * SECOND_MS;

/** Decides which one address is the target, from all that a job hears. */
export interface Follower {
  /** True if the packet is the followed device's. */
  hear(device: NearbyDevice): boolean;
  /** The target answered over a connection to one of its own addresses. */
  hearConnection(deviceId: string, at: number): void;
  /** May take up a look-alike, so it is called as time passes. */
  review(now: number): void;
  /** As of the last review. */
  match(): Match;
  /** Every look-alike in range that could be the target, the followed one included. */
  possibles(now: number): Candidate[];
  /** The target at its confirmed address, the only one that may be connected to, rung or saved. */
  confirmed(): Fingerprint;
  /** The target at the address that is followed. */
  followed(): Fingerprint;
  /** Look-alikes that were heard together with the target. */
  neighbourIds(): string[];
  choose(deviceId: string): void;
  /** "Yes, mine". */
  confirm(): void;
  /** "Not mine". */
  ruleOut(deviceId: string): void;
  takeBackRulings(): void;
}

/** What is known of other devices before the job starts. */
export interface Context {
  startedAt: number;
  /** Shared with later jobs for the same target. */
  ruledOut: Set<string>;
  neighbourIds: string[];
  /** Whether the device is, or resembles, another saved one. */
  otherOwner(device: NearbyDevice): 'sure' | 'possible' | null;
}

interface Followed {
  deviceId: string;
  by: Evidence;
  /** Null while it has been heard only over a connection. */
  device: NearbyDevice | null;
  since: number;
  heardAt: number;
}

export function createFollower(target: Fingerprint, context: Context): Follower {
  const { ruledOut } = context;
  const lookAlikes = createLookAlikes();
  const neighbours = new Set(context.neighbourIds);
  /** Heard together with a followed look-alike, or of unclear origin: offered, but never followed unasked. */
  const doubtful = new Set<string>();
  /** The other address of the followed pair of AirPods. */
  const partners = new Set<string>();
  let known = target;
  let ownAddresses = addressesOf(target);
  let unlike = new WeakMap<NearbyDevice, number>();
  let followed: Followed | null = null;
  let track = 0;
  let candidates: Candidate[] = [];

  const idOf = ({ device }: LookAlike): string => device.deviceId;
  const isOthers = (one: LookAlike): boolean => neighbours.has(idOf(one)) || ruledOut.has(idOf(one));
  const isSurelyTarget = (): boolean => followed?.by === 'address' || followed?.by === 'handover';
  /** The followed device, unless it was last heard over a connection. */
  const advertiser = (): NearbyDevice | null =>
    followed?.device && followed.device.lastSeenAt === followed.heardAt ? followed.device : null;

  function isQuiet(now: number): boolean {
    const device = advertiser();
    return device ? hasStopped(device, now) : !followed || now - followed.heardAt > CONNECTION_QUIET_MS;
  }

  function continuesFollowed({ device }: LookAlike): boolean {
    const earlier = advertiser();
    return earlier !== null && mayContinue(earlier, device);
  }

  function follow(next: Followed, isSameDevice: boolean): void {
    if (!isSameDevice) {
      if (followed) track += 1;
      partners.clear();
    }
    followed = next;
    candidates = [];
  }

  function followDevice(device: NearbyDevice, by: Evidence, isSameDevice = false): void {
    const { deviceId, firstSeenAt: since, lastSeenAt: heardAt } = device;
    follow({ deviceId, by, device, since, heardAt }, isSameDevice);
  }

  function learn(device: NearbyDevice): void {
    if (unlike.get(device) === device.factsVersion) return;
    known = mergeFingerprints(known, fingerprintOf(device));
    unlike = new WeakMap([[device, device.factsVersion]]);
  }

  function hearOwn(deviceId: string, at: number, device: NearbyDevice | null): boolean {
    if (device) learn(device);
    if (followed?.deviceId === deviceId) {
      followed.heardAt = at;
      followed.device = device ?? followed.device;
      return true;
    }
    // Two addresses of one device are never blended: the one that is followed stays while it is heard.
    if (followed?.by === 'address' && !isQuiet(at)) return false;
    const since = device?.firstSeenAt ?? at;
    follow({ deviceId, by: 'address', device, since, heardAt: at }, followed?.by === 'address');
    return true;
  }

  function hear(device: NearbyDevice): boolean {
    const { deviceId } = device;
    if (ownAddresses.includes(deviceId)) return hearOwn(deviceId, device.lastSeenAt, device);
    if (followed?.deviceId === deviceId) {
      Object.assign(followed, { device, heardAt: device.lastSeenAt });
      return true;
    }
    if (unlike.get(device) === device.factsVersion) return false;
    const likeness = likenessOf(known, device);
    if (likeness) lookAlikes.add(device, likeness);
    else lookAlikes.remove(deviceId);
    if (!likeness) unlike.set(device, device.factsVersion);
    return false;
  }

  function noteWhoIsAlongside({ deviceId, device, since, heardAt }: Followed): void {
    for (const other of lookAlikes.all()) {
      const id = idOf(other);
      if (device && id !== deviceId && areOnePair(device, other.device)) {
        partners.add(id);
        neighbours.delete(id);
        doubtful.delete(id);
      }
      const isAlongside = other.device.firstSeenAt < heardAt && other.device.lastSeenAt > since;
      if (isAlongside && id !== deviceId && !partners.has(id))
        (isSurelyTarget() ? neighbours : doubtful).add(id);
    }
  }

  const isFollowedPair = (one: LookAlike): boolean =>
    idOf(one) === followed?.deviceId || partners.has(idOf(one));

  /** What was known of an address passes to the one that continues it. */
  function inherit({ lookAlike, earlier }: Origin): void {
    const id = idOf(lookAlike);
    const strangers = earlier.filter((one) => !isFollowedPair(one));
    const [nearest] = strangers;
    if (!nearest) {
      if (earlier.length > 0) partners.add(id);
      // Someone else's that went out of hearing may have changed its address meanwhile.
      const isMissing = (one: LookAlike): boolean =>
        isOthers(one) &&
        one.likeness === 'model' &&
        !one.isSucceeded &&
        one.device.lastSeenAt <= lookAlike.device.firstSeenAt;
      if (!continuesFollowed(lookAlike) && lookAlikes.all().some(isMissing)) doubtful.add(id);
    } else if (continuesFollowed(lookAlike)) doubtful.add(id);
    else for (const set of [ruledOut, neighbours, doubtful]) if (set.has(idOf(nearest))) set.add(id);
  }

  function inRange(now: number): LookAlike[] {
    const isOffered = (one: LookAlike): boolean =>
      isPresent(one, now) && !ruledOut.has(idOf(one)) && context.otherOwner(one.device) !== 'sure';
    return lookAlikes.all().filter(isOffered);
  }

  /** Follows the one device that the evidence points to, if there is just one. */
  function takeUp(now: number): void {
    const unclaimed = inRange(now).filter((one) => !isOthers(one) && idOf(one) !== followed?.deviceId);
    const successors = unclaimed.filter(continuesFollowed);
    const pool =
      successors.length > 0 ? successors : unclaimed.filter(({ likeness }) => likeness === 'model');
    const [only, ...more] = onePerPair(pool.sort((a, b) => b.device.smoothedRssi - a.device.smoothedRssi));
    if (!only || more.length > 0 || only.originId === null || doubtful.has(idOf(only))) return;
    if (successors.length > 0 && followed) {
      followDevice(only.device, followed.by === 'address' ? 'handover' : followed.by, true);
    } else if (!context.otherOwner(only.device)) followDevice(only.device, 'likeness');
  }

  function offer(lookAlikesToOffer: LookAlike[]): Candidate[] {
    const rank = (one: LookAlike): number =>
      Number(neighbours.has(idOf(one))) * 2 + Number(one.likeness !== 'model');
    const settled = lookAlikesToOffer.filter(
      (one) =>
        one.originId !== null &&
        (one.likeness === 'model' || !neighbours.has(idOf(one))) &&
        (one.likeness !== 'shape' || continuesFollowed(one)),
    );
    settled.sort((a, b) => rank(a) - rank(b) || b.settledRssi - a.settledRssi);
    return onePerPair(settled).map((one) => candidateOf(one, neighbours.has(idOf(one))));
  }

  function candidatesAt(now: number): Candidate[] {
    const others = (): LookAlike[] => inRange(now).filter((one) => idOf(one) !== followed?.deviceId);
    if (!isQuiet(now)) {
      if (followed?.by !== 'likeness') return [];
      return offer(
        others().filter((one) => one.likeness === 'model' && !isOthers(one) && !isFollowedPair(one)),
      );
    }
    const isLost = now - Math.max(followed?.heardAt ?? 0, context.startedAt) > LOST_AFTER_MS;
    return offer(others().filter((one) => isLost || !isOthers(one)));
  }

  function review(now: number): void {
    if (followed) noteWhoIsAlongside(followed);
    const isKept = (one: LookAlike): boolean => isOthers(one) && one.likeness === 'model' && !one.isSucceeded;
    lookAlikes.trace(now, isKept).forEach(inherit);
    if (isQuiet(now)) takeUp(now);
    candidates = candidatesAt(now);
  }

  const followedFingerprint = (): Fingerprint =>
    followed?.device ? mergeFingerprints(known, fingerprintOf(followed.device)) : known;

  return {
    hear,
    hearConnection: (deviceId, at) => void (ownAddresses.includes(deviceId) && hearOwn(deviceId, at, null)),
    review,
    match: () => ({
      by: followed?.by ?? null,
      deviceId: followed?.deviceId ?? null,
      track,
      candidates,
      hasRulings: ruledOut.size > 0,
    }),
    possibles: (now) => offer(inRange(now).filter((one) => !isOthers(one))),
    confirmed: () => known,
    followed: followedFingerprint,
    neighbourIds: () =>
      lookAlikes
        .all()
        .filter((one) => one.likeness === 'model' && neighbours.has(idOf(one)))
        .map(idOf),
    choose(deviceId) {
      const chosen = lookAlikes.get(deviceId);
      if (!chosen || (followed?.by === 'address' && !isQuiet(chosen.device.lastSeenAt))) return;
      for (const set of [ruledOut, neighbours, doubtful]) set.delete(deviceId);
      followDevice(chosen.device, 'choice', deviceId === followed?.deviceId);
    },
    confirm() {
      if (!followed || followed.by === 'address') return;
      known = followedFingerprint();
      ownAddresses = addressesOf(known);
      lookAlikes.remove(followed.deviceId);
      followed.by = 'address';
      noteWhoIsAlongside(followed);
    },
    ruleOut(deviceId) {
      const device = lookAlikes.get(deviceId)?.device;
      if (!device) return;
      const pair = lookAlikes.all().filter((one) => one.device === device || areOnePair(one.device, device));
      pair.forEach((one) => ruledOut.add(idOf(one)));
      if (followed?.deviceId !== deviceId) return;
      followed = null;
      track += 1;
      partners.clear();
      // Being heard together with the wrong device says nothing against the others.
      doubtful.clear();
    },
    takeBackRulings: () => ruledOut.clear(),
  };
}
