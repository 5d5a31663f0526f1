import { useStore } from 'zustand';

import type { SearchState } from '@/lib/stores/search';

import { useApp } from './useApp';

export function useSearch<T>(select: (state: SearchState) => T): T {
  return useStore(useApp().search.store, select);
}
