import type { Battery } from '@/types/records';

import type { ServiceData } from './advertTypes';
import { uint8At } from './numbers';
import { fullUuid } from './uuid';

export const FAST_PAIR_UUID = fullUuid(0xfe2c);

/** What a Fast Pair device sends outside pairing mode. The filter and salt change with its address. */
export interface FastPairFrame {
  /** Up to 15 bytes. */
  filter: Uint8Array;
  salt: Uint8Array;
  /** Null unless it reports three batteries, which only earbuds do. */
  battery: Battery | null;
}

/** In pairing mode the data is a model number and nothing else. */
const MODEL_ID_BYTES = 3;
const VERSION = 0x00;
/** A field's first byte holds its length in the high nibble and its type in the low one. */
const FIELD = { filter: 0, salt: 1, hiddenFilter: 2, battery: 3, hiddenBattery: 4 } as const;
const EARBUDS_BATTERIES = 3;
/** The top bit says that the part is charging. */
const LEVEL_MASK = 0x7f;
const UNKNOWN_LEVEL = 0x7f;
const FULL_PERCENT = 100;
const NO_BYTES = new Uint8Array();

/** Null in pairing mode. A cut-off frame keeps the fields before the cut. */
export function parseFastPair(data: Uint8Array): FastPairFrame | null {
  if (data.length === MODEL_ID_BYTES) return null;
  const frame: FastPairFrame = { filter: NO_BYTES, salt: NO_BYTES, battery: null };
  for (let offset = 1; offset < data.length;) {
    const header = uint8At(data, offset);
    const end = offset + 1 + (header >> 4);
    if (end > data.length) break;
    addField(frame, header & 0x0f, data.subarray(offset + 1, end));
    offset = end;
  }
  return frame;
}

export function encodeFastPair({ filter, salt, battery }: FastPairFrame): ServiceData {
  const field = (type: number, value: ArrayLike<number>): number[] => [
    (value.length << 4) | type,
    ...Array.from(value),
  ];
  const levels =
    battery && [battery.left, battery.right, battery.case].map((level) => level ?? UNKNOWN_LEVEL);
  return {
    uuid: FAST_PAIR_UUID,
    data: Uint8Array.of(
      VERSION,
      ...field(FIELD.filter, filter),
      ...field(FIELD.salt, salt),
      ...(levels ? field(FIELD.battery, levels) : []),
    ),
  };
}

function addField(frame: FastPairFrame, type: number, value: Uint8Array): void {
  switch (type) {
    case FIELD.filter:
    case FIELD.hiddenFilter:
      frame.filter = value;
      break;
    case FIELD.salt:
      frame.salt = value;
      break;
    case FIELD.battery:
    case FIELD.hiddenBattery:
      if (value.length !== EARBUDS_BATTERIES) break;
      frame.battery = { left: levelAt(value, 0), right: levelAt(value, 1), case: levelAt(value, 2) };
      break;
  }
}

function levelAt(levels: Uint8Array, offset: number): number | null {
  const percent = uint8At(levels, offset) & LEVEL_MASK;
  return percent > FULL_PERCENT ? null : percent;
}
