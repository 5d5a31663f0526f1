import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Blocker } from '@/lib/ble/outage';

export interface PermissionsState {
  blocker: Blocker | null;
  mayNotify: boolean;
}

export const createPermissionsStore = (initial: PermissionsState): StoreApi<PermissionsState> =>
  createStore(() => initial);
