import type { Cancel } from '@/types/common';

export type After = (delayMs: number, run: () => void) => Cancel;

/** Rejects if the work has not settled in time. The work itself goes on, and its late result is ignored. */
export function withTimeLimit<T>(work: Promise<T>, limitMs: number, after: After): Promise<T> {
  let cancel: Cancel;
  const timeUp = new Promise<never>((_, reject) => {
    cancel = after(limitMs, () => reject(new Error('The phone did not answer in time.')));
  });
  return Promise.race([work, timeUp]).finally(() => cancel());
}
