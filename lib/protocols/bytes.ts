import { Buffer } from 'buffer';

// Results are copied into plain arrays: on Hermes, the Buffer polyfill's `subarray` is slow and unreliable.

export function toHex(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('hex').toUpperCase();
}

export function toSpacedHex(bytes: Uint8Array): string {
  return toHex(bytes).replace(/..(?!$)/g, '$& ');
}

/** For hex that is known to be clean. What a person typed goes through `parseHex`. */
export function fromHex(clean: string): Uint8Array {
  return new Uint8Array(Buffer.from(clean, 'hex'));
}

export function toBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

export function fromBase64(base64: string): Uint8Array {
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

export function toUtf8Bytes(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'utf8'));
}

export function fromUtf8Bytes(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('utf8');
}
