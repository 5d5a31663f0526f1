import { type StoreApi, createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, deleteSettings, loadSettings, storeSettings } from '@/lib/db/settings';
import type { Settings } from '@/types/records';
import type { KeyValueStore } from '@/types/storage';
import { createQueue } from '@/utils/queue';

import type { Problems } from './problems';

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Takes effect at once. Resolves to whether it was stored as well. */
  change(changes: Partial<Settings>): Promise<boolean>;
  wipe(): Promise<void>;
}

export async function openSettings(keyValue: KeyValueStore, problems: Problems): Promise<SettingsService> {
  const loaded = await loadSettings(keyValue);
  const store = createStore(() => loaded);
  const inTurn = createQueue();
  return {
    store,
    change(changes) {
      store.setState(changes);
      return problems.attempt(
        'The setting holds for now, but could not be saved.',
        inTurn(() => storeSettings(keyValue, store.getState())),
      );
    },
    wipe: () =>
      inTurn(async () => {
        await deleteSettings(keyValue);
        store.setState(DEFAULT_SETTINGS);
      }),
  };
}
