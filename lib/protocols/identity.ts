import type { Advert, ManufacturerData } from '@/types/advert';
import type { Uuid } from '@/types/ble';
import type { DeviceKind } from '@/types/records';
import { readAppearance, type Likeness } from './appearance';
import { APPLE_MESSAGE, isAppleMessage, parseFindMy } from './apple';
import { parseBeacons } from './beacons';
import { SERVICE } from './gatt';
import { companyName } from './names';
import { uint16BeAt } from './numbers';
import { identifyTracker } from './trackers';
import { fullUuid } from './uuid';

export interface Identity {
  maker: string | null;
  /** What it probably is, in words. */
  label: string | null;
  kind: DeviceKind | null;
}

/** An AirTag that is not yet paired sends the same message as earbuds, with another first byte. */
const EARBUDS_PAIRING_PREFIX = 0x01;
const AIRPODS_PRO_MODEL = 0x0e20;

const NAME_HINTS: [RegExp, Likeness][] = [
  [/buds|airpods|earphone|(\b|_)WF-/i, { label: 'Earbuds', kind: 'earbuds' }],
  [/headphone|headset|(\b|_)WH-/i, { label: 'Headphones', kind: 'earbuds' }],
  [/watch(?![a-z])|forerunner|\bfenix|\bvenu\b/i, { label: 'Watch', kind: 'watch' }],
  [/\b(mi|smart|wrist)?band(?![a-z])|fitbit|\bwhoop\b/i, { label: 'Fitness band', kind: 'band' }],
  [/speaker/i, { label: 'Speaker', kind: 'other' }],
  [/\bi?phone\b/i, { label: 'Phone', kind: 'other' }],
];

const SERVICE_HINTS: [Uuid, Likeness][] = [
  [fullUuid(0xfe2c), { label: 'Fast Pair accessory', kind: 'earbuds' }],
  [SERVICE.heartRate, { label: 'Heart rate strap', kind: 'band' }],
  [fullUuid(0x1854), { label: 'Hearing aid', kind: 'earbuds' }],
];

/** A guess, from the most telling evidence first. It names a product, never one person's device. */
export function guessIdentity(advert: Advert): Identity {
  const likeness =
    fromAppleMessages(advert) ??
    (advert.appearance === null ? null : readAppearance(advert.appearance)) ??
    fromName(advert.name ?? '') ??
    fromServices(advert) ??
    fromTracker(advert) ??
    fromBeacons(advert);
  return {
    maker: advert.manufacturerData.map(makerOf).find((maker) => maker !== null) ?? null,
    label: likeness?.label ?? null,
    kind: likeness?.kind ?? null,
  };
}

/** iBeacons and Find My accessories carry Apple's number whoever made them. */
function makerOf(entry: ManufacturerData): string | null {
  const borrowed = isAppleMessage(entry, APPLE_MESSAGE.iBeacon) || parseFindMy(entry)?.sender === 'accessory';
  return borrowed ? null : companyName(entry.companyId);
}

function fromAppleMessages(advert: Advert): Likeness | null {
  for (const entry of advert.manufacturerData) {
    if (isAppleMessage(entry, APPLE_MESSAGE.proximityPairing) && entry.data[2] === EARBUDS_PAIRING_PREFIX) {
      const isPro = uint16BeAt(entry.data, 3) === AIRPODS_PRO_MODEL;
      return { label: isPro ? 'AirPods Pro' : 'AirPods or Beats', kind: 'earbuds' };
    }
    if (parseFindMy(entry)?.sender === 'airPods') return { label: 'AirPods', kind: 'earbuds' };
    if (isAppleMessage(entry, APPLE_MESSAGE.watch)) return { label: 'Watch', kind: 'watch' };
  }
  return null;
}

function fromName(name: string): Likeness | null {
  return NAME_HINTS.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}

function fromServices({ serviceUuids, serviceData }: Advert): Likeness | null {
  const offers = (uuid: Uuid): boolean =>
    serviceUuids.includes(uuid) || serviceData.some((entry) => entry.uuid === uuid);
  return SERVICE_HINTS.find(([uuid]) => offers(uuid))?.[1] ?? null;
}

function fromTracker(advert: Advert): Likeness | null {
  const tracker = identifyTracker(advert);
  return tracker && { label: tracker.label, kind: 'other' };
}

function fromBeacons(advert: Advert): Likeness | null {
  return parseBeacons(advert).length > 0 ? { label: 'Beacon', kind: 'other' } : null;
}
