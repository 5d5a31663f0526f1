import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { LOST_AFTER_MS } from '@/lib/radar/formulas';
import type { Fingerprint } from '@/types/records';

import { addressesOf, fingerprintOf, mergeFingerprints } from './fingerprint';
import {
  type Followed,
  type Move,
  following,
  isOtherBud,
  isQuiet,
  mayBeNextAddress,
  returnFromFalseHandover,
  takeUp,
} from './followed';
import { areOnePair, likenessOf } from './likeness';
import { type LookAlike, createLookAlikes, isPresent } from './lookAlikes';
import type { Candidate, Match } from './match';
import { createOffers } from './offers';
import { isFollowedPair, reviewStandings } from './reviewStandings';
import { AGAINST, createStandings, isOthers } from './standings';

/** Decides which one address is the target, from all that a job hears. */
export interface Follower {
  /** True if the packet is the followed device's. */
  hear(device: NearbyDevice): boolean;
  /** The target answered over a connection to one of its own addresses. */
  hearConnection(deviceId: string, at: number): void;
  /** Called as time passes. Without `mayGuess`, a mere look-alike is offered and not followed. */
  review(now: number, mayGuess?: boolean): void;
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
  isRuledOut(deviceId: string): boolean;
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

export function createFollower(target: Fingerprint, context: Context): Follower {
  const { ruledOut } = context;
  const lookAlikes = createLookAlikes();
  const standings = createStandings(ruledOut, context.neighbourIds);
  let known = target;
  let ownAddresses = addressesOf(target);
  let unlike = new WeakMap<NearbyDevice, number>();
  let followed: Followed | null = null;
  let track = 0;
  let candidates: Candidate[] = [];
  let reviewedAt = context.startedAt;
  /** The start, or when the user last chose a device. */
  let listeningSince = context.startedAt;

  const isNeighbour = (one: LookAlike): boolean => standings.has(one, 'neighbour');
  const isUnclaimed = (one: LookAlike): boolean => !isOthers(one, standings);
  const isUnfollowed = ({ device }: LookAlike): boolean => device.deviceId !== followed?.deviceId;
  const offers = createOffers({ product: () => known.product, isNeighbour });

  function move(next: Move | null): void {
    if (!next) return;
    if (!next.isSameDevice) {
      if (followed) track += 1;
      standings.clear('partner');
    }
    followed = next.to;
    candidates = [];
  }

  function letGo(): void {
    followed = null;
    track += 1;
    standings.clear('partner');
    // Being heard together with the wrong device says nothing against the others.
    standings.clear('doubtful');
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
    if (followed?.by === 'address' && !isQuiet(followed, at)) return false;
    const to: Followed = { deviceId, by: 'address', device, since: device?.firstSeenAt ?? at, heardAt: at };
    move({ to, isSameDevice: followed?.by === 'address' || isOtherBud(followed, device) });
    return true;
  }

  function hear(device: NearbyDevice): boolean {
    const { deviceId } = device;
    if (ownAddresses.includes(deviceId)) return hearOwn(deviceId, device.lastSeenAt, device);
    if (followed?.deviceId === deviceId) {
      // After a long silence the same address comes with a new record.
      const lookAlike = followed.device === device ? undefined : lookAlikes.get(deviceId);
      if (lookAlike) lookAlike.device = device;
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

  function inRange(now: number): LookAlike[] {
    const isOffered = (one: LookAlike): boolean =>
      isPresent(one, now) && !standings.has(one, 'ruledOut') && context.otherOwner(one.device) !== 'sure';
    return lookAlikes.all().filter(isOffered);
  }

  const isWorthOffering = (one: LookAlike): boolean =>
    (one.likeness === 'model' || !isNeighbour(one)) &&
    (one.likeness !== 'shape' || mayBeNextAddress(followed, one.device));

  /** A faint device is often quiet for some seconds, which is no reason to offer all the others. */
  function othersToOffer(now: number): LookAlike[] {
    const others = inRange(now).filter((one) => isUnfollowed(one) && isWorthOffering(one));
    const hasStopped = isQuiet(followed, now);
    if (hasStopped && now - Math.max(followed?.heardAt ?? 0, listeningSince) > LOST_AFTER_MS) return others;
    const mayBeIt = (one: LookAlike): boolean =>
      !followed ||
      (hasStopped && mayBeNextAddress(followed, one.device)) ||
      (followed.by === 'likeness' && one.likeness === 'model' && !isFollowedPair(one, followed, standings));
    return others.filter(isUnclaimed).filter(mayBeIt);
  }

  /** They stay doubtful afterwards, since they were there while the target was. */
  function doubtLookAlikes(now: number): void {
    if (followed?.by === 'likeness') letGo();
    const isApart = (one: LookAlike): boolean => isUnfollowed(one) && !mayBeNextAddress(followed, one.device);
    inRange(now)
      .filter(isApart)
      .forEach((one) => standings.add(one, 'doubtful'));
  }

  function review(now: number, mayGuess = true): void {
    reviewedAt = now;
    move(returnFromFalseHandover(followed));
    reviewStandings(standings, lookAlikes, followed, now);
    if (isQuiet(followed, now)) {
      const field = {
        unclaimed: inRange(now).filter(isUnclaimed).filter(isUnfollowed),
        isDoubtful: (one: LookAlike) => standings.has(one, 'doubtful'),
        mayBeAnotherSaved: (device: NearbyDevice) => context.otherOwner(device) !== null,
      };
      const next = takeUp(followed, field, now);
      if (mayGuess || next?.to.by !== 'likeness') move(next);
    }
    if (!mayGuess) doubtLookAlikes(now);
    candidates = offers.list(othersToOffer(now), now);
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
    possibles: (now) =>
      offers.list(
        inRange(now).filter((one) => isUnclaimed(one) && isWorthOffering(one)),
        now,
      ),
    confirmed: () => known,
    followed: followedFingerprint,
    neighbourIds: () =>
      lookAlikes
        .all()
        .filter((one) => one.likeness === 'model' && isNeighbour(one))
        .map(({ device }) => device.deviceId),
    choose(deviceId) {
      const chosen = lookAlikes.get(deviceId);
      if (!chosen || (followed?.by === 'address' && !isQuiet(followed, chosen.device.lastSeenAt))) return;
      standings.remove(chosen, AGAINST);
      listeningSince = reviewedAt;
      move({ to: following(chosen.device, 'choice'), isSameDevice: !isUnfollowed(chosen) });
    },
    confirm() {
      if (!followed || followed.by === 'address') return;
      known = followedFingerprint();
      ownAddresses = addressesOf(known);
      lookAlikes.remove(followed.deviceId);
      followed.by = 'address';
      followed.before = undefined;
      reviewStandings(standings, lookAlikes, followed, reviewedAt);
    },
    ruleOut(deviceId) {
      const device = lookAlikes.get(deviceId)?.device;
      if (!device) return;
      const pair = lookAlikes.all().filter((one) => one.device === device || areOnePair(one.device, device));
      pair.forEach((one) => standings.add(one, 'ruledOut'));
      if (followed?.deviceId === deviceId) letGo();
    },
    isRuledOut: (deviceId) => ruledOut.has(deviceId),
    takeBackRulings: () => ruledOut.clear(),
  };
}
