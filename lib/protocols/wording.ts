/** A number for reading, with a true minus sign. */
export function signed(value: number): string {
  return String(value).replace('-', '−');
}

export function byteCount(count: number): string {
  return count === 1 ? '1 byte' : `${count} bytes`;
}

export function hexNumber(value: number, digits: number): string {
  return `0x${value.toString(16).toUpperCase().padStart(digits, '0')}`;
}
