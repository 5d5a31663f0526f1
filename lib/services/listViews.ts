import { SERVICE } from '@/lib/protocols/gatt';
import type { DeviceRow } from '@/lib/stores/deviceList';
import { UNNAMED } from '@/lib/wording/devices';
import { matchesTyped } from '@/utils/typedFilter';

import type { ListView } from './deviceList';

const STALE_AFTER_S = 30;
export const MIN_RSSI_RANGE = { min: -100, max: -30 };

const SORTS = {
  rssi: (a, b) => Number(b.isLive) - Number(a.isLive) || b.rssi - a.rssi,
  name: (a, b) => {
    if (a.name === null || b.name === null) return Number(a.name === null) - Number(b.name === null);
    const [first, second] = [a.name.toLowerCase(), b.name.toLowerCase()];
    return Number(first > second) - Number(first < second);
  },
  lastSeen: (a, b) => a.secondsAgo - b.secondsAgo,
} satisfies Record<string, ListView['compare']>;

export interface ScannerOptions {
  text: string;
  minRssi: number;
  connectableOnly: boolean;
  beaconsOnly: boolean;
  hideStale: boolean;
  sort: keyof typeof SORTS;
}

export const DEFAULT_SCANNER_OPTIONS: ScannerOptions = {
  text: '',
  minRssi: MIN_RSSI_RANGE.min,
  connectableOnly: false,
  beaconsOnly: false,
  hideStale: false,
  sort: 'rssi',
};

function textFilter(
  typed: string,
  textsOf: (row: DeviceRow) => (string | null | undefined)[],
): ListView['includes'] {
  const matches = matchesTyped(typed);
  return (row) => matches(textsOf(row));
}

export function pickView(text: string, hiddenIds: string[], nicknames: Map<string, string>): ListView {
  const matchesText = textFilter(text, ({ name, device: { deviceId, product } }) => [
    name ?? UNNAMED,
    nicknames.get(deviceId),
    product.maker,
    product.description,
    deviceId,
  ]);
  return {
    includes: (row) => !hiddenIds.includes(row.device.deviceId) && matchesText(row),
    compare: SORTS.rssi,
  };
}

export function scannerView(options: ScannerOptions): ListView {
  const { minRssi, connectableOnly, beaconsOnly, hideStale } = options;
  const matchesText = textFilter(options.text, ({ name }) => [name]);
  return {
    includes: (row) =>
      // The lowest setting means "any", so that the default hides nothing.
      (minRssi === MIN_RSSI_RANGE.min || row.rssi >= minRssi) &&
      (!connectableOnly || row.device.connectable) &&
      (!beaconsOnly || row.device.beacons.length > 0) &&
      (!hideStale || row.secondsAgo <= STALE_AFTER_S) &&
      matchesText(row),
    compare: SORTS[options.sort],
  };
}

export const everythingView: ListView = { includes: () => true, compare: SORTS.rssi };

export const strapView: ListView = {
  includes: ({ device }) => device.serviceUuids.includes(SERVICE.heartRate),
  compare: SORTS.rssi,
};

export const oneDeviceView = (deviceId: string): ListView => ({
  includes: ({ device }) => device.deviceId === deviceId,
  compare: SORTS.rssi,
});
