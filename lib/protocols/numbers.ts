// Readers give zero for bytes past the end, so callers check lengths and nothing throws.

export function uint8At(bytes: Uint8Array, offset: number): number {
  return bytes[offset] ?? 0;
}

export function int8At(bytes: Uint8Array, offset: number): number {
  return (uint8At(bytes, offset) << 24) >> 24;
}

export function uint16LeAt(bytes: Uint8Array, offset: number): number {
  return uint8At(bytes, offset) | (uint8At(bytes, offset + 1) << 8);
}

export function uint16BeAt(bytes: Uint8Array, offset: number): number {
  return (uint8At(bytes, offset) << 8) | uint8At(bytes, offset + 1);
}

export function int16BeAt(bytes: Uint8Array, offset: number): number {
  return (uint16BeAt(bytes, offset) << 16) >> 16;
}

export function uint32BeAt(bytes: Uint8Array, offset: number): number {
  return uint16BeAt(bytes, offset) * 0x10000 + uint16BeAt(bytes, offset + 2);
}

export function uint16Le(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

export function uint16Be(value: number): number[] {
  return uint16Le(value).reverse();
}

export function uint32Be(value: number): number[] {
  return [...uint16Be(value >>> 16), ...uint16Be(value)];
}
