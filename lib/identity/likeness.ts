import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { FAMILIES, traitsOf } from '@/lib/protocols/catalogue/families';
import { isSameName } from '@/lib/protocols/catalogue/pairedName';
import type { Fingerprint, Product } from '@/types/records';

import { strengthOf } from './strength';

/**
 * How much a device under another address resembles a known one.
 * - `model`: the same name and maker, the paired name, or the same model and colour.
 * - `family`: nothing tells them apart, and both are, say, Fast Pair earbuds.
 * - `shape`: both are unnamed and unrecognised, and send the same kinds of data.
 */
export type Likeness = 'model' | 'family' | 'shape';

/** The channel staircase alone moves a still device's level by up to this much. */
export const SAME_PLACE_DB = 15;

/** Makers whose earbuds, watches or bands send a company number or a service of their own. */
const MAKERS_WITH_MARKS = new Set<string | null>(
  FAMILIES.filter(({ kind, companies, services }) => kind !== 'other' && (companies ?? services)).flatMap(
    ({ maker }) => maker ?? [],
  ),
);

const differ = <T>(a: T | null, b: T | null): boolean => a !== null && b !== null && a !== b;
const overlap = <T>(a: T[], b: T[]): boolean => a.some((item) => b.includes(item));
const sameOrOverlap = <T>(a: T[], b: T[]): boolean => a.length + b.length === 0 || overlap(a, b);

function namedLikeness(known: Fingerprint, heard: Fingerprint): Likeness | null {
  if (known.advertisedName !== heard.advertisedName) return null;
  if (sameOrOverlap(known.manufacturerIds, heard.manufacturerIds)) return 'model';
  // Many devices send their manufacturer data only in some states.
  return known.manufacturerIds.length === 0 || heard.manufacturerIds.length === 0 ? 'family' : null;
}

function unnamedLikeness(known: Fingerprint, heard: Fingerprint): Likeness | null {
  const [a, b] = [known.product, heard.product];
  if (differ(a.kind, b.kind) || differ(a.model, b.model) || differ(a.colour, b.colour)) return null;
  if (differ(a.family, b.family)) return null;
  if (a.model !== null && a.model === b.model) return 'model';
  const hasKind = a.kind !== null && a.kind !== 'other';
  if (a.family !== null) return b.family === null ? null : hasKind ? 'family' : 'shape';

  const sendsTheSame =
    sameOrOverlap(known.manufacturerIds, heard.manufacturerIds) &&
    sameOrOverlap(known.serviceUuids, heard.serviceUuids) &&
    sameOrOverlap(known.serviceDataUuids, heard.serviceDataUuids);
  if (!sendsTheSame) return null;
  // Only the owner has said what kind this is, so the other has to show that it is one too.
  if (hasKind) return b.kind === a.kind ? 'family' : 'shape';
  return 'shape';
}

/**
 * A paired name says what a device is, but not what it sends. A maker's phones share its family, so an
 * unnamed device has to show the same kind. A make with no marks of its own sends only shared ones,
 * as Pixel Buds send Fast Pair.
 */
function likenessToPairedName(known: Product, heard: Product): Likeness | null {
  if (heard.kind === null || heard.kind !== known.kind || differ(known.model, heard.model)) return null;
  if (known.model !== null && known.model === heard.model) return 'model';
  if (heard.family === known.family) return 'family';
  return heard.maker === null && !MAKERS_WITH_MARKS.has(known.maker) ? 'family' : null;
}

const isKnownOnlyByPairing = ({
  pairing,
  manufacturerIds,
  serviceUuids,
  serviceDataUuids,
}: Fingerprint): boolean =>
  pairing !== null && manufacturerIds.length + serviceUuids.length + serviceDataUuids.length === 0;

/** Null when something tells the two apart, or nothing links them. */
export function likenessOf(known: Fingerprint, heard: Fingerprint): Likeness | null {
  if (heard.advertisedName === null) {
    if (known.advertisedName !== null) return null;
    return isKnownOnlyByPairing(known)
      ? likenessToPairedName(known.product, heard.product)
      : unnamedLikeness(known, heard);
  }
  if (known.advertisedName !== null) return namedLikeness(known, heard);
  const pairedName = known.pairing?.name;
  return pairedName && isSameName(heard.advertisedName, pairedName) ? 'model' : null;
}

/** Whether two addresses can be one pair of AirPods, which may advertise from both buds at once. */
export function areOnePair(a: NearbyDevice, b: NearbyDevice): boolean {
  const [first, second] = [a.product, b.product];
  return (
    traitsOf(first.family).usesTwoAddresses &&
    first.model !== null &&
    first.model === second.model &&
    first.colour === second.colour &&
    first.battery?.left === second.battery?.left &&
    first.battery?.right === second.battery?.right &&
    Math.abs(strengthOf(a) - strengthOf(b)) <= SAME_PLACE_DB
  );
}

/** Both were on the air at one time, so neither is the other under a new address. */
export function wereHeardTogether(a: NearbyDevice, b: NearbyDevice): boolean {
  return a.firstSeenAt < b.lastSeenAt && b.firstSeenAt < a.lastSeenAt && !areOnePair(a, b);
}
