import type { Uuid } from '@/types/ble';
import { fromHex } from './bytes';
import { uint8At } from './numbers';

const BASE_SUFFIX = '-0000-1000-8000-00805f9b34fb';
const SHORT_DIGITS = 8;
const FULL_DIGITS = 32;
const HEX_OF_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** How many bytes a UUID takes on the air. */
export type UuidWidth = 2 | 4 | 16;

/** Takes a 16-bit, 32-bit or full UUID, in any letter case. */
export function fullUuid(short: number | string): Uuid {
  const digits =
    typeof short === 'number' ? short.toString(16) : short.trim().toLowerCase().replace(/^0x/, '');
  return expand(digits);
}

/** "180D" for a UUID on the Bluetooth base, otherwise the UUID in full. */
export function shortUuid(uuid: Uuid): string {
  if (!uuid.endsWith(BASE_SUFFIX)) return uuid;
  return uuid.slice(uuid.startsWith('0000') ? 4 : 0, SHORT_DIGITS).toUpperCase();
}

export function uuidLeAt(bytes: Uint8Array, offset: number, width: UuidWidth): Uuid {
  let digits = '';
  for (let index = offset + width - 1; index >= offset; index--) digits += HEX_OF_BYTE[uint8At(bytes, index)];
  return expand(digits);
}

/** The shortest form that can stand for this UUID, little-endian. */
export function uuidLe(uuid: Uuid): Uint8Array {
  return fromHex(shortUuid(fullUuid(uuid)).replace(/-/g, '')).reverse();
}

function expand(digits: string): Uuid {
  if (digits.length <= SHORT_DIGITS) return digits.padStart(SHORT_DIGITS, '0') + BASE_SUFFIX;
  if (digits.length !== FULL_DIGITS) return digits;
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-${digits.slice(12, 16)}-${digits.slice(16, 20)}-${digits.slice(20)}`;
}
