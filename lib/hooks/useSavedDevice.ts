import { useStore } from 'zustand';

import type { SavedDevice } from '@/types/records';

import { useApp } from './useApp';

export function useSavedDevice(by: 'id' | 'deviceId', value: string | undefined): SavedDevice | undefined {
  return useStore(useApp().saved.store, ({ devices }) => devices.find((device) => device[by] === value));
}
