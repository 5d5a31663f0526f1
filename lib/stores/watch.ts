import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Deafness } from '@/types/listening';
import type { WatchJob } from '@/types/records';

export interface WatchState {
  /** The running watch, or one whose result has not been dismissed. */
  job: WatchJob | null;
  remainingMs: number;
  deafness: Deafness | null;
  /** Set when the watch was ended by look-alikes rather than by the saved address. */
  lookAlikeIds: string[];
}

export const NO_WATCH: WatchState = { job: null, remainingMs: 0, deafness: null, lookAlikeIds: [] };

export const createWatchStore = (): StoreApi<WatchState> => createStore(() => NO_WATCH);
