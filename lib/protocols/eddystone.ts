import { fromHex, toHex } from './bytes';
import { compressUrl, expandUrl } from './eddystoneUrl';
import { int16BeAt, int8At, uint16Be, uint16BeAt, uint32Be, uint32BeAt } from './numbers';
import { fullUuid } from './uuid';

/** `txPower` is in dBm at 0 m. `secCount` is in tenths of a second, as sent. */
export type EddystoneFrame =
  | { type: 'eddystoneUid'; namespace: string; instance: string; txPower: number }
  | { type: 'eddystoneUrl'; url: string; txPower: number }
  | { type: 'eddystoneTlm'; battMv: number | null; tempC: number | null; advCount: number; secCount: number };

export const EDDYSTONE_UUID = fullUuid(0xfeaa);
/** The first byte of the service data. Google's Find Hub shares the UUID but is not a beacon. */
export const EDDYSTONE_FRAME = {
  uid: 0x00,
  url: 0x10,
  tlm: 0x20,
  eid: 0x30,
  findHub: 0x40,
  findHubSeparated: 0x41,
} as const;
export const TLM_VERSION = { plain: 0x00, encrypted: 0x01 } as const;

/** Many beacons leave out the two reserved bytes that would make it 20. */
const MIN_UID_BYTES = 18;
const TLM_BYTES = 14;
const UNSUPPORTED_BATTERY = 0;
const UNSUPPORTED_TEMPERATURE = -0x8000;
const STEPS_PER_DEGREE = 256;

export function parseEddystone(data: Uint8Array): EddystoneFrame | null {
  switch (data[0]) {
    case EDDYSTONE_FRAME.uid:
      return parseUid(data);
    case EDDYSTONE_FRAME.url:
      return parseUrl(data);
    case EDDYSTONE_FRAME.tlm:
      return parseTlm(data);
    default:
      return null;
  }
}

function parseUid(data: Uint8Array): EddystoneFrame | null {
  if (data.length < MIN_UID_BYTES) return null;
  return {
    type: 'eddystoneUid',
    namespace: toHex(data.subarray(2, 12)).toLowerCase(),
    instance: toHex(data.subarray(12, 18)).toLowerCase(),
    txPower: int8At(data, 1),
  };
}

function parseUrl(data: Uint8Array): EddystoneFrame | null {
  const url = expandUrl(data.subarray(2));
  return url === null ? null : { type: 'eddystoneUrl', url, txPower: int8At(data, 1) };
}

function parseTlm(data: Uint8Array): EddystoneFrame | null {
  if (data.length < TLM_BYTES || data[1] !== TLM_VERSION.plain) return null;
  const battery = uint16BeAt(data, 2);
  const temperature = int16BeAt(data, 4);
  return {
    type: 'eddystoneTlm',
    battMv: battery === UNSUPPORTED_BATTERY ? null : battery,
    tempC: temperature === UNSUPPORTED_TEMPERATURE ? null : temperature / STEPS_PER_DEGREE,
    advCount: uint32BeAt(data, 6),
    secCount: uint32BeAt(data, 10),
  };
}

export function encodeEddystone(frame: EddystoneFrame): Uint8Array {
  switch (frame.type) {
    case 'eddystoneUid':
      return Uint8Array.of(
        EDDYSTONE_FRAME.uid,
        frame.txPower,
        ...fromHex(frame.namespace + frame.instance),
        0,
        0,
      );
    case 'eddystoneUrl':
      return Uint8Array.of(EDDYSTONE_FRAME.url, frame.txPower, ...compressUrl(frame.url));
    case 'eddystoneTlm':
      return Uint8Array.of(
        EDDYSTONE_FRAME.tlm,
        TLM_VERSION.plain,
        ...uint16Be(frame.battMv ?? UNSUPPORTED_BATTERY),
        ...uint16Be(
          frame.tempC === null ? UNSUPPORTED_TEMPERATURE : Math.round(frame.tempC * STEPS_PER_DEGREE),
        ),
        ...uint32Be(frame.advCount),
        ...uint32Be(frame.secCount),
      );
  }
}
