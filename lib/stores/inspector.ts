import { type StoreApi, createStore } from 'zustand/vanilla';

import type { GattService } from '@/types/ble';

export interface InspectorState {
  link: 'connecting' | 'connected' | 'disconnected';
  /** Why the connection could not be made. */
  problem: string | null;
  mtu: number;
  services: GattService[];
  /** Battery level and device information, where the device has them. */
  facts: { label: string; value: string }[];
  /** These three are by attribute key. */
  values: Record<number, Uint8Array>;
  subscriptions: Record<number, 'notify' | 'indicate' | undefined>;
  problems: Record<number, string | undefined>;
  /** Changes whenever the log has. The log itself is too long to copy into a store. */
  logVersion: number;
}

export const NOT_CONNECTED: Omit<InspectorState, 'logVersion'> = {
  link: 'connecting',
  problem: null,
  mtu: 0,
  services: [],
  facts: [],
  values: {},
  subscriptions: {},
  problems: {},
};

export const createInspectorStore = (): StoreApi<InspectorState> =>
  createStore(() => ({ ...NOT_CONNECTED, logVersion: 0 }));
