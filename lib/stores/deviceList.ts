import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Deafness, NearbyDevice } from '@/types/listening';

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
  deafness: Deafness | null;
  /** Since when every device would have been heard, or null if that is not so now. */
  wideSince: number | null;
  /** Whether the phone has listened long enough for a missing device to mean something. */
  listenedLong: boolean;
}

export const createDeviceListStore = (): StoreApi<DeviceListState> =>
  createStore<DeviceListState>(() => ({
    rows: [],
    heardCount: 0,
    deafness: null,
    wideSince: null,
    listenedLong: false,
  }));
