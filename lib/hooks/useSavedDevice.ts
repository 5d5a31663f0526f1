import { useStore } from 'zustand';

import type { ActiveSearch } from '@/lib/stores/search';
import type { SavedDevice } from '@/types/records';

import { useApp } from './useApp';

export function useSavedDevice(id: string | null | undefined): SavedDevice | undefined {
  const { saved } = useApp();
  return useStore(saved.store, () => saved.byId(id));
}

/** The saved device that a search is for, also if it was saved after the search began. */
export function useSearchedDevice(searched: ActiveSearch | null): SavedDevice | undefined {
  const { saved, search } = useApp();
  return useStore(saved.store, () => (searched ? search.savedDeviceOf(searched) : undefined));
}
