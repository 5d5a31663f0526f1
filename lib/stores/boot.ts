import { type StoreApi, createStore } from 'zustand/vanilla';

/** Both are null while the app is starting. */
export interface BootState<App> {
  app: App | null;
  problem: string | null;
}

export const createBootStore = <App>(): StoreApi<BootState<App>> =>
  createStore<BootState<App>>(() => ({ app: null, problem: null }));
