import { Buffer } from 'buffer';
import type { Checked } from '@/utils/checked';

import { fromUtf8Bytes, toHex, toSpacedHex, toUtf8Bytes } from './bytes';
import { parseHex, parseNumber, refuse } from './typedInput';
import { byteCount, signed } from './wording';

export { parseHex };

/** Numbers are little-endian. */
export const VALUE_FORMATS = [
  'hex',
  'text',
  'int8',
  'uint8',
  'int16',
  'uint16',
  'int32',
  'uint32',
  'float32',
] as const;
export type ValueFormat = (typeof VALUE_FORMATS)[number];
type NumberFormat = Exclude<ValueFormat, 'hex' | 'text'>;
type IntegerFormat = Exclude<NumberFormat, 'float32'>;

const INTEGERS: Record<IntegerFormat, { sizeBytes: number; min: number; max: number }> = {
  int8: { sizeBytes: 1, min: -0x80, max: 0x7f },
  uint8: { sizeBytes: 1, min: 0, max: 0xff },
  int16: { sizeBytes: 2, min: -0x8000, max: 0x7fff },
  uint16: { sizeBytes: 2, min: 0, max: 0xffff },
  int32: { sizeBytes: 4, min: -0x80000000, max: 0x7fffffff },
  uint32: { sizeBytes: 4, min: 0, max: 0xffffffff },
};
const FLOAT32_BYTES = 4;
/** Enough significant digits to tell any two float32 values apart. */
const FLOAT32_MAX_DIGITS = 9;
const WRITE_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
/** All but the tab and line breaks. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/g;

export function maxWriteBytes(mtu: number): number {
  return Math.min(mtu - WRITE_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}

/** Accounts for every byte: a long value becomes a list of numbers, with any remainder in hex. */
export function formatValue(bytes: Uint8Array, format: ValueFormat): Checked<string> {
  if (format !== 'hex' && format !== 'text') return formatNumbers(bytes, format);
  if (bytes.length === 0) return refuse('The value is empty.');
  return format === 'hex' ? { ok: true, value: toSpacedHex(bytes) } : formatText(bytes);
}

function formatText(bytes: Uint8Array): Checked<string> {
  const text = fromUtf8Bytes(bytes);
  if (!Buffer.from(text, 'utf8').equals(Buffer.from(bytes))) {
    return refuse('The value is not UTF-8 text. Choose hex to see its bytes.');
  }
  return {
    ok: true,
    value: text.replace(CONTROL_CHARACTERS, (control) => `\\x${toHex(toUtf8Bytes(control))}`),
  };
}

function formatNumbers(bytes: Uint8Array, format: NumberFormat): Checked<string> {
  const sizeBytes = format === 'float32' ? FLOAT32_BYTES : INTEGERS[format].sizeBytes;
  if (bytes.length < sizeBytes) {
    return refuse(
      `The value is too short for ${format}: it has ${byteCount(bytes.length)} and needs ${sizeBytes}.`,
    );
  }
  const buffer = Buffer.from(bytes);
  const count = Math.floor(bytes.length / sizeBytes);
  const numbers = Array.from({ length: count }, (_, index) =>
    formatNumber(buffer, index * sizeBytes, format),
  );
  const rest = bytes.subarray(count * sizeBytes);
  const note = rest.length === 0 ? '' : ` (${byteCount(rest.length)} left over: ${toSpacedHex(rest)})`;
  return { ok: true, value: numbers.join(', ') + note };
}

function formatNumber(buffer: Buffer, offset: number, format: NumberFormat): string {
  if (format === 'float32') return shortestFloat32(buffer.readFloatLE(offset));
  const { sizeBytes, min } = INTEGERS[format];
  return String(min < 0 ? buffer.readIntLE(offset, sizeBytes) : buffer.readUIntLE(offset, sizeBytes));
}

/** The fewest digits that read back as the same float32: 0.1, not 0.10000000149011612. */
function shortestFloat32(value: number): string {
  if (Object.is(value, -0)) return '-0';
  for (let digits = 1; digits <= FLOAT32_MAX_DIGITS; digits++) {
    const rounded = Number(value.toPrecision(digits));
    if (Math.fround(rounded) === value) return String(rounded);
  }
  return String(value);
}

/** The bytes to write for what a person typed. Text is sent exactly as typed, spaces included. */
export function parseValue(input: string, format: ValueFormat, maxBytes: number): Checked<Uint8Array> {
  const parsed = parseAnyLength(input, format);
  if (!parsed.ok || parsed.value.length <= maxBytes) return parsed;
  const size = byteCount(parsed.value.length) + (format === 'text' ? ' in UTF-8' : '');
  return refuse(`That is too long: it is ${size}, and one write takes at most ${byteCount(maxBytes)}.`);
}

function parseAnyLength(input: string, format: ValueFormat): Checked<Uint8Array> {
  switch (format) {
    case 'hex':
      return parseHex(input);
    case 'text':
      return input === '' ? refuse('Type some text.') : { ok: true, value: toUtf8Bytes(input) };
    case 'float32':
      return parseFloat32(input);
    default:
      return parseInteger(input, format);
  }
}

function parseInteger(input: string, format: IntegerFormat): Checked<Uint8Array> {
  const parsed = parseNumber(input, 'integer');
  if (!parsed.ok) return parsed;
  const { sizeBytes, min, max } = INTEGERS[format];
  if (parsed.value < min || parsed.value > max) {
    return refuse(`That is out of range: ${format} holds ${signed(min)} to ${max}.`);
  }
  const value = Uint8Array.from({ length: sizeBytes }, (_, index) => (parsed.value >> (8 * index)) & 0xff);
  return { ok: true, value };
}

function parseFloat32(input: string): Checked<Uint8Array> {
  const parsed = parseNumber(input, 'float');
  if (!parsed.ok) return parsed;
  const rounded = Math.fround(parsed.value);
  if (!Number.isFinite(rounded))
    return refuse('That is out of range: float32 holds about −3.4e38 to 3.4e38.');
  if (rounded === 0 && parsed.value !== 0) return refuse('That is too close to zero for float32.');
  const value = new Uint8Array(FLOAT32_BYTES);
  new DataView(value.buffer).setFloat32(0, rounded, true);
  return { ok: true, value };
}
