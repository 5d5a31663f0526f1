import type { DeviceKind } from '@/types/records';

/** What a device probably is: in words, and as the kind under which it would be saved. */
export interface Likeness {
  label: string;
  kind: DeviceKind;
}

const SUBCATEGORY_BITS = 6;

const BY_VALUE = new Map<number, Likeness>([
  [0x03c1, { label: 'Keyboard', kind: 'other' }],
  [0x03c2, { label: 'Mouse', kind: 'other' }],
  [0x0942, { label: 'Headset', kind: 'earbuds' }],
  [0x0943, { label: 'Headphones', kind: 'earbuds' }],
]);

const BY_CATEGORY = new Map<number, Likeness>([
  [1, { label: 'Phone', kind: 'other' }],
  [2, { label: 'Computer', kind: 'other' }],
  [3, { label: 'Watch', kind: 'watch' }],
  [6, { label: 'Remote control', kind: 'other' }],
  [8, { label: 'Tag', kind: 'other' }],
  [9, { label: 'Keyring', kind: 'other' }],
  [12, { label: 'Thermometer', kind: 'other' }],
  [13, { label: 'Heart rate strap', kind: 'band' }],
  [17, { label: 'Running sensor', kind: 'other' }],
  [18, { label: 'Cycling sensor', kind: 'other' }],
  [33, { label: 'Speaker', kind: 'other' }],
  [37, { label: 'Earbuds', kind: 'earbuds' }],
  [41, { label: 'Hearing aid', kind: 'earbuds' }],
]);

export function readAppearance(value: number): Likeness | null {
  return BY_VALUE.get(value) ?? BY_CATEGORY.get(value >> SUBCATEGORY_BITS) ?? null;
}
