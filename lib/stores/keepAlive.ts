import { type StoreApi, createStore } from 'zustand/vanilla';

export interface KeepAliveState {
  /** The phone will not keep a job going in a pocket. */
  screenMustStayOn: boolean;
}

export const createKeepAliveStore = (initial: KeepAliveState): StoreApi<KeepAliveState> =>
  createStore(() => initial);
