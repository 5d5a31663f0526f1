import type { ScanFilter } from '@/types/ble';
import type { Fingerprint } from '@/types/records';

export function fingerprintOf(device: Fingerprint): Fingerprint {
  const { deviceId, advertisedName, manufacturerId, serviceUuids, serviceDataUuids, connectable } = device;
  return { deviceId, advertisedName, manufacturerId, serviceUuids, serviceDataUuids, connectable };
}

/** Same name and maker: the device under a new address, or another of its model. */
export function looksAlike(a: Fingerprint, b: Fingerprint): boolean {
  return (
    a.advertisedName !== null &&
    a.advertisedName === b.advertisedName &&
    a.manufacturerId === b.manufacturerId
  );
}

const sameSet = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every((item) => b.includes(item));

/** Two unnamed devices that advertise the same kinds of thing. Far weaker than `looksAlike`. */
export function areSimilarUnnamed(a: Fingerprint, b: Fingerprint): boolean {
  return (
    a.advertisedName === null &&
    b.advertisedName === null &&
    a.manufacturerId === b.manufacturerId &&
    sameSet(a.serviceUuids, b.serviceUuids) &&
    sameSet(a.serviceDataUuids, b.serviceDataUuids)
  );
}

/** Empty if only the address is known: Android may take a lone address filter for a public address. */
export function filtersFor(device: Fingerprint): ScanFilter[] {
  const filters: ScanFilter[] = [
    ...device.serviceUuids.map((uuid) => ({ by: 'serviceUuid', uuid }) as const),
    ...device.serviceDataUuids.map((uuid) => ({ by: 'serviceData', uuid }) as const),
  ];
  if (device.advertisedName !== null) filters.push({ by: 'name', name: device.advertisedName });
  if (device.manufacturerId !== null) {
    filters.push({ by: 'manufacturer', manufacturerId: device.manufacturerId });
  }
  return filters.length > 0 ? [{ by: 'address', address: device.deviceId }, ...filters] : [];
}
