import { filtersForKinds, filtersForMaker } from '@/lib/protocols/catalogue/families';
import type { ScanFilter } from '@/types/ble';
import type { Fingerprint } from '@/types/records';

import { addressesOf } from './fingerprint';

const MAC_ADDRESS = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/i;

function filtersByAdvert(device: Fingerprint): ScanFilter[] {
  const name = device.sentName ?? device.advertisedName;
  return [
    ...device.serviceUuids.map((uuid) => ({ by: 'serviceUuid', uuid }) as const),
    ...device.serviceDataUuids.map((uuid) => ({ by: 'serviceData', uuid }) as const),
    ...(name === null ? [] : [{ by: 'name', name } as const]),
    ...device.manufacturerIds.map((manufacturerId) => ({ by: 'manufacturer', manufacturerId }) as const),
  ];
}

/** For a paired device that has never been heard: what its name suggests that it sends. */
function filtersByPairing({ pairing, product: { maker, kind } }: Fingerprint): ScanFilter[] {
  if (!pairing?.name) return [];
  const likely = maker === null ? filtersForKinds(kind === null ? [] : [kind]) : filtersForMaker(maker);
  return [{ by: 'name', name: pairing.name }, ...likely];
}

/**
 * What lets the device through with the screen off, under any address. Empty if only the address is known,
 * since Android may take a lone address filter for a public address.
 */
function filtersFor(device: Fingerprint): ScanFilter[] {
  const byAdvert = filtersByAdvert(device);
  const filters = byAdvert.length > 0 ? byAdvert : filtersByPairing(device);
  if (filters.length === 0) return [];
  const addresses = addressesOf(device).filter((address) => MAC_ADDRESS.test(address));
  return [...addresses.map((address) => ({ by: 'address', address }) as const), ...filters];
}

export const needToHear = (device: Fingerprint): { filters: ScanFilter[]; extended: boolean } => ({
  filters: filtersFor(device),
  extended: device.extendedOnly,
});
