import type { Uuid } from '@/types/ble';

import type { AdvertFields } from './advert';
import type { Advert, ManufacturerData } from './advertTypes';
import { APPLE_COMPANY_ID, APPLE_MESSAGE, isAppleMessage } from './apple';
import { fromHex, toHex } from './bytes';
import { EDDYSTONE_UUID, encodeEddystone, parseEddystone, type EddystoneFrame } from './eddystone';
import { int8At, uint16Be, uint16BeAt } from './numbers';
import { fullUuid } from './uuid';

/** iBeacon and AltBeacon carry the same fields at the same offsets. `txPower` is in dBm at 1 m. */
interface ProximityFields {
  uuid: Uuid;
  major: number;
  minor: number;
  txPower: number;
}

export type BeaconFrame =
  ({ type: 'iBeacon' } & ProximityFields) | ({ type: 'altBeacon' } & ProximityFields) | EddystoneFrame;

// Sizes and offsets count from after the company number.
const IBEACON_BYTES = 23;
const IBEACON_LENGTH_BYTE = 0x15;
const ALTBEACON_BYTES = 24;
const ALTBEACON_CODE = 0xbeac;
/** Any company may send an AltBeacon; the encoder uses that of the format's authors. */
const RADIUS_NETWORKS_COMPANY_ID = 0x0118;

/** The beacon frames in every structure: iBeacon and AltBeacon first, then Eddystone. */
export function parseBeacons(advert: Advert): BeaconFrame[] {
  return [
    ...advert.manufacturerData.map(parseManufacturerBeacon),
    ...advert.serviceData.map(({ uuid, data }) => (uuid === EDDYSTONE_UUID ? parseEddystone(data) : null)),
  ].filter((frame) => frame !== null);
}

function parseManufacturerBeacon(entry: ManufacturerData): BeaconFrame | null {
  const { data } = entry;
  if (isAppleMessage(entry, APPLE_MESSAGE.iBeacon) && data[1] === IBEACON_LENGTH_BYTE) {
    return data.length < IBEACON_BYTES ? null : { type: 'iBeacon', ...parseProximity(data) };
  }
  if (uint16BeAt(data, 0) === ALTBEACON_CODE) {
    return data.length < ALTBEACON_BYTES ? null : { type: 'altBeacon', ...parseProximity(data) };
  }
  return null;
}

function parseProximity(data: Uint8Array): ProximityFields {
  return {
    uuid: fullUuid(toHex(data.subarray(2, 18))),
    major: uint16BeAt(data, 18),
    minor: uint16BeAt(data, 20),
    txPower: int8At(data, 22),
  };
}

/** Fields to spread into `encodeAdvert`. Throws for a URL that Eddystone cannot carry. */
export function encodeBeacon(
  frame: BeaconFrame,
): Pick<AdvertFields, 'manufacturerData' | 'serviceUuids' | 'serviceData'> {
  if (frame.type === 'iBeacon') {
    const data = Uint8Array.of(APPLE_MESSAGE.iBeacon, IBEACON_LENGTH_BYTE, ...encodeProximity(frame));
    return { manufacturerData: [{ companyId: APPLE_COMPANY_ID, data }] };
  }
  if (frame.type === 'altBeacon') {
    const data = Uint8Array.of(...uint16Be(ALTBEACON_CODE), ...encodeProximity(frame), 0);
    return { manufacturerData: [{ companyId: RADIUS_NETWORKS_COMPANY_ID, data }] };
  }
  return {
    serviceUuids: [EDDYSTONE_UUID],
    serviceData: [{ uuid: EDDYSTONE_UUID, data: encodeEddystone(frame) }],
  };
}

function encodeProximity({ uuid, major, minor, txPower }: ProximityFields): number[] {
  return [...fromHex(uuid.replace(/-/g, '')), ...uint16Be(major), ...uint16Be(minor), txPower];
}
