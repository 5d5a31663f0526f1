import { fromUtf8Bytes } from '@/lib/protocols/bytes';
import { CHARACTERISTIC, SERVICE, findCharacteristic } from '@/lib/protocols/gatt';
import type { InspectorState } from '@/lib/stores/inspector';
import type { Connection } from '@/types/ble';

const asText = (bytes: Uint8Array): string => fromUtf8Bytes(bytes).replace(/\0/g, '').trim();
const asPercent = ([level]: Uint8Array): string => (level !== undefined && level <= 100 ? `${level}%` : '');

const FACTS = [
  ['Battery', SERVICE.battery, CHARACTERISTIC.batteryLevel, asPercent],
  ['Manufacturer', SERVICE.deviceInformation, CHARACTERISTIC.manufacturerName, asText],
  ['Model', SERVICE.deviceInformation, CHARACTERISTIC.modelNumber, asText],
  ['Firmware', SERVICE.deviceInformation, CHARACTERISTIC.firmwareRevision, asText],
] as const;

/** A value that cannot be read is left out here; reading it in the tree shows why. */
export async function readFacts({ services, read }: Connection): Promise<InspectorState['facts']> {
  const facts: InspectorState['facts'] = [];
  for (const [label, service, characteristic, format] of FACTS) {
    const found = findCharacteristic(services, service, characteristic);
    const value = found ? await read(found.key).then(format, () => '') : '';
    if (value) facts.push({ label, value });
  }
  return facts;
}
