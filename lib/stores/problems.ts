import { type StoreApi, createStore } from 'zustand/vanilla';

export interface ProblemsState {
  /** The latest failure that has been neither dismissed nor mended by a retry. */
  message: string | null;
}

export const createProblemsStore = (): StoreApi<ProblemsState> =>
  createStore<ProblemsState>(() => ({ message: null }));
