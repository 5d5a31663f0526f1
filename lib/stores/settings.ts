import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Settings } from '@/types/records';

export const createSettingsStore = (stored: Settings): StoreApi<Settings> => createStore(() => stored);
