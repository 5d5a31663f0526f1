import { type StoreApi, createStore } from 'zustand/vanilla';

import type { GattCharacteristic, GattDescriptor, GattService } from '@/types/ble';

/** An attribute's place in the tree. Unlike its key, it is the same on every connection. */
export interface TreePlace {
  path: string;
  /** Counts from 1 among attributes that share a UUID. Null where the UUID is unique. */
  instance: number | null;
}

export type TreeDescriptor = GattDescriptor & TreePlace;

export interface TreeCharacteristic extends GattCharacteristic, TreePlace {
  descriptors: TreeDescriptor[];
}

export interface TreeService extends GattService, TreePlace {
  characteristics: TreeCharacteristic[];
}

export type SubscriptionKind = 'notify' | 'indicate';

export interface InspectorState {
  deviceId: string | null;
  name: string | null;
  link: 'connecting' | 'connected' | 'disconnected';
  /** Why the connection ended or could not be made. Null where the phone's own Bluetooth is the cause. */
  problem: string | null;
  mtu: number;
  /** From the latest connection, also once it has ended. */
  services: TreeService[];
  /** These three are by path. Subscriptions are renewed on each connection. */
  values: Record<string, Uint8Array>;
  subscriptions: Record<string, SubscriptionKind | undefined>;
  problems: Record<string, string | undefined>;
  /** Changes whenever a log has. A log is too long to copy into a store. */
  logVersion: number;
  isExporting: boolean;
}

export const NO_DEVICE: Omit<InspectorState, 'logVersion' | 'isExporting'> = {
  deviceId: null,
  name: null,
  link: 'connecting',
  problem: null,
  mtu: 0,
  services: [],
  values: {},
  subscriptions: {},
  problems: {},
};

export const createInspectorStore = (): StoreApi<InspectorState> =>
  createStore<InspectorState>(() => ({ ...NO_DEVICE, logVersion: 0, isExporting: false }));
