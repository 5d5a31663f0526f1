import { type StoreApi, createStore } from 'zustand/vanilla';

import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import type { Outage } from '@/lib/ble/outage';

/** What a list shows of a device at one moment. */
export interface DeviceRow {
  /** The live record, for what seldom changes. */
  device: NearbyDevice;
  name: string | null;
  /** Smoothed, in whole dBm. */
  rssi: number;
  secondsAgo: number;
  /** False once the reading is too old to be shown as current. */
  isLive: boolean;
}

export interface DeviceListState {
  rows: DeviceRow[];
  /** How many devices there are before filtering. */
  heardCount: number;
  outage: Outage | null;
  /** Since when every device would have been heard, or null if that is not so now. */
  wideSince: number | null;
  /** Whether the phone has listened long enough for a missing device to mean something. */
  listenedLong: boolean;
}

export const createDeviceListStore = (): StoreApi<DeviceListState> =>
  createStore<DeviceListState>(() => ({
    rows: [],
    heardCount: 0,
    outage: null,
    wideSince: null,
    listenedLong: false,
  }));
