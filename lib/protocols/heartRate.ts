import { uint16Le, uint16LeAt, uint8At } from './numbers';

export interface HeartRateMeasurement {
  bpm: number;
  /** Null when the strap cannot sense skin contact. */
  contact: boolean | null;
  energyKj: number | null;
  /** Not rounded: a strap counts in 1/1024 s. */
  rrMs: number[];
}

const FLAG = { wideBpm: 0x01, contact: 0x02, contactSupported: 0x04, energy: 0x08, rr: 0x10 } as const;
const MS_PER_RR_STEP = 1000 / 1024;
const MAX_NARROW_BPM = 0xff;
const MAX_UINT16 = 0xffff;
const ZONE_FLOORS = [
  { zone: 5, percent: 90 },
  { zone: 4, percent: 80 },
  { zone: 3, percent: 70 },
  { zone: 2, percent: 60 },
] as const;

/** Null when a field that the flags promise is missing. An odd byte after the RR values is dropped. */
export function parseHeartRate(bytes: Uint8Array): HeartRateMeasurement | null {
  const has = (flag: number): boolean => (uint8At(bytes, 0) & flag) !== 0;
  const energyAt = has(FLAG.wideBpm) ? 3 : 2;
  const rrAt = energyAt + (has(FLAG.energy) ? 2 : 0);
  if (bytes.length < rrAt + (has(FLAG.rr) ? 2 : 0)) return null;

  const rrCount = has(FLAG.rr) ? Math.floor((bytes.length - rrAt) / 2) : 0;
  return {
    bpm: has(FLAG.wideBpm) ? uint16LeAt(bytes, 1) : uint8At(bytes, 1),
    contact: has(FLAG.contactSupported) ? has(FLAG.contact) : null,
    energyKj: has(FLAG.energy) ? uint16LeAt(bytes, energyAt) : null,
    rrMs: Array.from({ length: rrCount }, (_, index) => uint16LeAt(bytes, rrAt + index * 2) * MS_PER_RR_STEP),
  };
}

export function encodeHeartRate({ bpm, contact, energyKj, rrMs }: HeartRateMeasurement): Uint8Array {
  const wholeBpm = toUint16(bpm);
  const wide = wholeBpm > MAX_NARROW_BPM;
  const flags =
    (wide ? FLAG.wideBpm : 0) |
    (contact === null ? 0 : FLAG.contactSupported) |
    (contact ? FLAG.contact : 0) |
    (energyKj === null ? 0 : FLAG.energy) |
    (rrMs.length > 0 ? FLAG.rr : 0);
  return Uint8Array.of(
    flags,
    ...(wide ? uint16Le(wholeBpm) : [wholeBpm]),
    ...(energyKj === null ? [] : uint16Le(toUint16(energyKj))),
    ...rrMs.flatMap((ms) => uint16Le(toUint16(ms / MS_PER_RR_STEP))),
  );
}

/** A strap that has slipped keeps sending, with zero or a stale rate. */
export function isUsableBeat({ bpm, contact }: HeartRateMeasurement): boolean {
  return bpm > 0 && contact !== false;
}

/** A rate on a boundary belongs to the higher zone. Nothing is divided, so that holds exactly. */
export function heartZone(bpm: number, maxHr: number): 1 | 2 | 3 | 4 | 5 {
  return ZONE_FLOORS.find(({ percent }) => bpm * 100 >= maxHr * percent)?.zone ?? 1;
}

function toUint16(value: number): number {
  return Math.min(Math.max(Math.round(value), 0), MAX_UINT16);
}
