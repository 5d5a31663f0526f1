import { type StoreApi, createStore } from 'zustand/vanilla';

/** How Android stopped the app in the middle of a job. */
export type Interruption = 'stalled' | 'killed';

export interface InterruptionsState {
  /** Null once the user has seen it. */
  latest: Interruption | null;
}

export const createInterruptionsStore = (): StoreApi<InterruptionsState> =>
  createStore<InterruptionsState>(() => ({ latest: null }));
