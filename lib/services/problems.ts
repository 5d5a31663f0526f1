import { type StoreApi, createStore } from 'zustand/vanilla';

import { messageOf } from '@/utils/errors';

/** Failures that have no field or screen of their own to appear on. */
export interface Problems {
  store: StoreApi<{ message: string | null }>;
  /** Resolves to whether the work succeeded; if it did not, shows `whatFailed` with the cause. */
  attempt(whatFailed: string, work: Promise<unknown>): Promise<boolean>;
  dismiss(): void;
}

export function createProblems(): Problems {
  const store = createStore<{ message: string | null }>(() => ({ message: null }));
  return {
    store,
    attempt: (whatFailed, work) =>
      work.then(
        () => true,
        (error: unknown) => {
          store.setState({ message: `${whatFailed} ${messageOf(error)}` });
          return false;
        },
      ),
    dismiss: () => store.setState({ message: null }),
  };
}
