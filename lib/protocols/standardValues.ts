import type { Uuid } from '@/types/ble';
import { fromUtf8Bytes } from './bytes';
import { CHARACTERISTIC } from './gatt';
import { parseHeartRate } from './heartRate';

type Decoder = (bytes: Uint8Array) => string | null;

const asText: Decoder = (bytes) => fromUtf8Bytes(bytes).replace(/\0/g, '').trim() || null;
const asPercent: Decoder = ([level]) => (level !== undefined && level <= 100 ? `${level}%` : null);
const asBpm: Decoder = (bytes) => {
  const measurement = parseHeartRate(bytes);
  return measurement && `${measurement.bpm} BPM`;
};

const DECODERS = new Map<Uuid, Decoder>([
  [CHARACTERISTIC.batteryLevel, asPercent],
  [CHARACTERISTIC.heartRateMeasurement, asBpm],
  [CHARACTERISTIC.manufacturerName, asText],
  [CHARACTERISTIC.modelNumber, asText],
  [CHARACTERISTIC.firmwareRevision, asText],
]);

/** What a standard characteristic's value says. Null for any other, and for bytes that do not fit it. */
export function standardMeaningOf(characteristic: Uuid, bytes: Uint8Array): string | null {
  return DECODERS.get(characteristic)?.(bytes) ?? null;
}
