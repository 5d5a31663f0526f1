import type { Uuid } from '@/types/ble';
import type { TrackerType } from '@/types/records';

import type { Advert } from './advertTypes';
import { parseFindMy } from './apple';
import { EDDYSTONE_FRAME, EDDYSTONE_UUID } from './eddystone';
import { uint8At } from './numbers';
import { AIRTAG_SOUND, DULT_SOUND, FIND_MY_SOUND, PEBBLEBEE_SOUND, type SoundCommand } from './soundCommands';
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

/** `away` includes tags that do not say. Null means that the advert is not from this kind of tag. */
type Match = 'away' | 'nearOwner' | null;
type Signature = (advert: Advert) => Match[];

interface TrackerKind extends Pick<Tracker, 'type' | 'label'> {
  signature: Signature;
  sound: SoundCommand | null;
  /** Most tags change their address, from every 15 minutes to once a day. */
  keepsAddress?: boolean;
}

const SMARTTAG_BYTES = 20;
const SMARTTAG_HEADER_MASK = 0xf8;
const SMARTTAG_HEADER = 0x10;
const SMARTTAG_STATE_MASK = 0x07;
/** States 1 to 3 are: just separated, offline, and offline for over a day. */
const SMARTTAG_LAST_AWAY_STATE = 3;
const DULT_NEAR_OWNER_BIT = 0x01;

// Chipolo and Pebblebee count as Tile-like because, like Tile, they use their maker's own network.
const TRACKER_KINDS: TrackerKind[] = [
  { label: 'AirTag', type: 'airtag_like', signature: byFindMy('airTag'), sound: AIRTAG_SOUND },
  {
    label: 'Find My accessory',
    type: 'generic_find_my',
    signature: byFindMy('accessory'),
    sound: FIND_MY_SOUND,
  },
  { label: 'AirPods', type: 'generic_find_my', signature: byFindMy('airPods'), sound: FIND_MY_SOUND },
  {
    label: 'Tile tag',
    type: 'tile_like',
    signature: byService([0xfeed, 0xfeec, 0xfd84]),
    sound: null,
    keepsAddress: true,
  },
  // Only old Chipolo firmware sets an "away" bit, so a clear bit does not show that the owner is near.
  {
    label: 'Chipolo tag',
    type: 'tile_like',
    signature: byService([0xfe33]),
    sound: null,
    keepsAddress: true,
  },
  { label: 'Pebblebee tag', type: 'tile_like', signature: byService([0xfa25]), sound: PEBBLEBEE_SOUND },
  {
    label: 'Samsung SmartTag',
    type: 'smarttag_like',
    signature: byService([0xfd5a], matchSmartTag),
    sound: null,
  },
  {
    label: 'Location tag',
    type: 'generic_find_my',
    signature: byService([0xfcb2], matchDult),
    sound: DULT_SOUND,
  },
  {
    label: 'Find Hub tag',
    type: 'generic_find_my',
    signature: byEddystoneFrame(EDDYSTONE_FRAME.findHubSeparated, 'away'),
    sound: DULT_SOUND,
  },
  // Phones and earbuds send this frame too, so it is not known to come from a tag.
  {
    label: 'Find Hub device',
    type: 'generic_find_my',
    signature: byEddystoneFrame(EDDYSTONE_FRAME.findHub, 'nearOwner'),
    sound: DULT_SOUND,
  },
];

export const TRACKER_SOUNDS = [...new Set(TRACKER_KINDS.flatMap(({ sound }) => sound ?? []))];

/** The tag that sent this advert. If it has several signatures, one away from its owner comes first. */
export function identifyTracker(advert: Advert): Tracker | null {
  let nearOwner: Tracker | null = null;
  for (const { type, label, signature, sound } of TRACKER_KINDS) {
    const matches = signature(advert);
    const canSound = sound !== null;
    if (matches.includes('away')) return { type, label, canSound, nearOwner: false };
    if (matches.includes('nearOwner')) nearOwner ??= { type, label, canSound, nearOwner: true };
  }
  return nearOwner;
}

/** A tag that is away from its owner, or that does not say. */
export function flagTracker(advert: Advert): Tracker | null {
  const tracker = identifyTracker(advert);
  return tracker?.nearOwner ? null : tracker;
}

/** Whether the kind of tag with this label is known never to change its address. */
export function keepsAddress(label: string): boolean {
  return TRACKER_KINDS.some((kind) => kind.label === label && kind.keepsAddress);
}

function byFindMy(sender: 'airTag' | 'accessory' | 'airPods'): Signature {
  return ({ manufacturerData }) =>
    manufacturerData.map(parseFindMy).map((message) => {
      if (message === null) return null;
      // A separated message that is cut off before its sender counts as an accessory's.
      if (message.separated) return (message.sender ?? 'accessory') === sender ? 'away' : null;
      return message.sender === sender ? 'nearOwner' : null;
    });
}

/** A service that is listed without data is matched as if its data were empty. */
function byService(
  services: (number | Uuid)[],
  match: (data: Uint8Array) => Match = () => 'away',
): Signature {
  const uuids = services.map((uuid) => fullUuid(uuid));
  return ({ serviceData, serviceUuids }) => {
    const entries = serviceData.filter(({ uuid }) => uuids.includes(uuid));
    if (entries.length > 0) return entries.map(({ data }) => match(data));
    return serviceUuids.some((uuid) => uuids.includes(uuid)) ? [match(new Uint8Array())] : [];
  };
}

function byEddystoneFrame(frameType: number, match: Match): Signature {
  return byService([EDDYSTONE_UUID], (data) => (data[0] === frameType ? match : null));
}

function matchDult(data: Uint8Array): Match {
  return uint8At(data, 1) & DULT_NEAR_OWNER_BIT ? 'nearOwner' : 'away';
}

function matchSmartTag(data: Uint8Array): Match {
  const first = uint8At(data, 0);
  if ((first & SMARTTAG_HEADER_MASK) !== SMARTTAG_HEADER) return 'away';
  const state = first & SMARTTAG_STATE_MASK;
  // Zero is also how a state that was never filled in reads, so it is believed only in a whole frame.
  const isConnected = state === 0 ? data.length >= SMARTTAG_BYTES : state > SMARTTAG_LAST_AWAY_STATE;
  return isConnected ? 'nearOwner' : 'away';
}
