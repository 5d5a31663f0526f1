import type { Advert, ManufacturerData } from '@/types/advert';
import type { Uuid } from '@/types/ble';
import type { TrackerType } from '@/types/records';
import { parseFindMy } from './apple';
import { EDDYSTONE_FRAME, EDDYSTONE_UUID } from './eddystone';
import { uint8At } from './numbers';
import { fullUuid } from './uuid';

export interface Tracker {
  type: TrackerType;
  /** The product or network, in words. */
  label: string;
  /** True only when the advert says so. */
  nearOwner: boolean;
  /** Whether this kind takes a sound command from a stranger's phone. */
  canSound: boolean;
}

type TrackerKind = Omit<Tracker, 'nearOwner'>;

interface ServiceSignature {
  kind: TrackerKind;
  /** Absent for tags that do not say. */
  isNearOwner?: (data: Uint8Array) => boolean;
}

const FIND_MY_KINDS = {
  airTag: { type: 'airtag_like', label: 'AirTag', canSound: true },
  accessory: { type: 'generic_find_my', label: 'Find My accessory', canSound: true },
  airPods: { type: 'generic_find_my', label: 'AirPods', canSound: true },
} satisfies Record<string, TrackerKind>;

const SMARTTAG_BYTES = 20;
const SMARTTAG_HEADER_MASK = 0xf8;
const SMARTTAG_HEADER = 0x10;
const SMARTTAG_STATE_MASK = 0x07;
/** States 1 to 3 are: just separated, offline, and offline for over a day. */
const SMARTTAG_LAST_AWAY_STATE = 3;
const DULT_NEAR_OWNER_BIT = 0x01;

// Chipolo and Pebblebee count as Tile-like because, like Tile, they use their maker's own network.
// Only old Chipolo firmware sets an "away" bit, so a clear bit does not show that the owner is near.
const SERVICE_SIGNATURES = new Map<Uuid, ServiceSignature>([
  [fullUuid(0xfeed), { kind: { type: 'tile_like', label: 'Tile tag', canSound: false } }],
  [fullUuid(0xfe33), { kind: { type: 'tile_like', label: 'Chipolo tag', canSound: false } }],
  [fullUuid(0xfa25), { kind: { type: 'tile_like', label: 'Pebblebee tag', canSound: true } }],
  [
    fullUuid(0xfd5a),
    {
      kind: { type: 'smarttag_like', label: 'Samsung SmartTag', canSound: false },
      isNearOwner: isSmartTagConnected,
    },
  ],
  [
    fullUuid(0xfcb2),
    {
      kind: { type: 'generic_find_my', label: 'Location tag', canSound: true },
      isNearOwner: (data) => (uint8At(data, 1) & DULT_NEAR_OWNER_BIT) !== 0,
    },
  ],
]);

/** The tag that sent this advert. If it has several signatures, one away from its owner comes first. */
export function identifyTracker(advert: Advert): Tracker | null {
  const listedOnly = advert.serviceUuids.filter(
    (uuid) => !advert.serviceData.some((entry) => entry.uuid === uuid),
  );
  const matches = [
    ...advert.manufacturerData.map(matchFindMy),
    ...advert.serviceData.map(({ uuid, data }) => matchService(uuid, data)),
    ...listedOnly.map((uuid) => matchService(uuid, new Uint8Array())),
  ].filter((match) => match !== null);
  return matches.find((match) => !match.nearOwner) ?? matches[0] ?? null;
}

/** A tag that is away from its owner, or that does not say. */
export function flagTracker(advert: Advert): Tracker | null {
  const tracker = identifyTracker(advert);
  return tracker?.nearOwner ? null : tracker;
}

function matchFindMy(entry: ManufacturerData): Tracker | null {
  const message = parseFindMy(entry);
  if (message === null || message.sender === 'device') return null;
  if (message.sender === null && !message.separated) return null;
  return { ...FIND_MY_KINDS[message.sender ?? 'accessory'], nearOwner: !message.separated };
}

function matchService(uuid: Uuid, data: Uint8Array): Tracker | null {
  if (uuid === EDDYSTONE_UUID) return matchFindHub(data);
  const signature = SERVICE_SIGNATURES.get(uuid);
  return signature ? { ...signature.kind, nearOwner: signature.isNearOwner?.(data) ?? false } : null;
}

/** Phones and earbuds send the ordinary frame too, so only the separated one is known to be a tag. */
function matchFindHub(data: Uint8Array): Tracker | null {
  const nearOwner = data[0] === EDDYSTONE_FRAME.findHub;
  if (!nearOwner && data[0] !== EDDYSTONE_FRAME.findHubSeparated) return null;
  return {
    type: 'generic_find_my',
    label: nearOwner ? 'Find Hub device' : 'Find Hub tag',
    nearOwner,
    canSound: true,
  };
}

function isSmartTagConnected(data: Uint8Array): boolean {
  const first = uint8At(data, 0);
  if ((first & SMARTTAG_HEADER_MASK) !== SMARTTAG_HEADER) return false;
  const state = first & SMARTTAG_STATE_MASK;
  // Zero is also how a state that was never filled in reads, so it is believed only in a whole frame.
  return state === 0 ? data.length >= SMARTTAG_BYTES : state > SMARTTAG_LAST_AWAY_STATE;
}
