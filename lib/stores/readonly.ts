import type { StoreApi } from 'zustand/vanilla';

/** A store as screens and other services see it. Only the service that made it may change it. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
