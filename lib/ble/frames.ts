import { parseAdvert } from '@/lib/protocols/advert';
import type { Advert } from '@/lib/protocols/advertTypes';
import { APPLE_COMPANY_ID } from '@/lib/protocols/apple';
import { type BeaconFrame, parseBeacons } from '@/lib/protocols/beacons';
import { fromBase64 } from '@/lib/protocols/bytes';
import { describeAdvert } from '@/lib/protocols/catalogue/describe';
import { EDDYSTONE_UUID } from '@/lib/protocols/eddystone';
import type { Product } from '@/types/records';

/** Enough for a beacon that takes turns between its frames. */
const MAX_FRAMES = 6;
/** A payload that has come back this often takes turns with another, and was not just changed back. */
const RETURNS_OF_A_TURN = 2;

/** One payload, decoded once, since nearly every packet repeats an earlier one. */
export interface Frame {
  payload: string;
  advert: Advert;
  product: Product;
  beacons: BeaconFrame[];
  /** Equal for payloads that are new values of the same frame. */
  shape: string;
  returns: number;
  lastSeenAt: number;
}

/** What one address is sending. */
export interface FrameSet {
  /** In the order that they were first heard. Replaced, never changed, when a payload comes or goes. */
  frames: Frame[];
  /** Payloads that gave way to another of their shape. */
  replaced: Frame[];
}

function shapeOf({ structures, manufacturerData, serviceData }: Advert): string {
  // Apple's and Eddystone's first byte is a frame type; elsewhere it may be anything, such as a counter.
  return [
    ...structures.map(({ type }) => type),
    ...manufacturerData.map(
      ({ companyId, data }) => `${companyId}:${companyId === APPLE_COMPANY_ID ? data[0] : data.length}`,
    ),
    ...serviceData.map(({ uuid, data }) => `${uuid}:${uuid === EDDYSTONE_UUID ? data[0] : data.length}`),
  ].join();
}

function decode(payload: string): Frame {
  const advert = parseAdvert(fromBase64(payload));
  const meaning = { product: describeAdvert(advert), beacons: parseBeacons(advert), shape: shapeOf(advert) };
  return { payload, advert, ...meaning, returns: 0, lastSeenAt: 0 };
}

/** Returns the payload's frame, adding it to the set in the place of the value that it follows. */
export function takePayload(set: FrameSet, payload: string): Frame {
  const isIt = (frame: Frame): boolean => frame.payload === payload;
  const current = set.frames.find(isIt);
  if (current) return current;

  const earlier = set.replaced.find(isIt);
  const frame = earlier ?? decode(payload);
  if (earlier) frame.returns += 1;
  const outgoing =
    frame.returns < RETURNS_OF_A_TURN ? set.frames.find(({ shape }) => shape === frame.shape) : undefined;
  set.frames = outgoing
    ? set.frames.map((other) => (other === outgoing ? frame : other))
    : [...set.frames, frame].slice(-MAX_FRAMES);
  set.replaced = [outgoing ?? [], set.replaced.filter((other) => other !== frame)].flat().slice(0, 2);
  return frame;
}
