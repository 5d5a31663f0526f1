import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SearchState } from '@/lib/stores/search';

import { useApp } from './useApp';

/** The store changes with every packet. This redraws only when what is selected does, compared one level deep. */
export function useSearch<T>(select: (state: SearchState) => T): T {
  return useStore(useApp().search.store, useShallow(select));
}
