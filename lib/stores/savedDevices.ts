import { type StoreApi, createStore } from 'zustand/vanilla';

import type { SavedDevice } from '@/types/records';

export interface SavedDevicesState {
  devices: SavedDevice[];
}

export const createSavedDevicesStore = (): StoreApi<SavedDevicesState> =>
  createStore<SavedDevicesState>(() => ({ devices: [] }));
