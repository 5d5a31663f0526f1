import { putHeartSession } from '@/lib/db/heartSessions';
import type { HrSample, HrSession } from '@/types/records';

import type { Core } from '../core';

/** One session's figures, and the samples that have not been stored yet. */
export interface Recording {
  session(): HrSession;
  add(sample: HrSample): void;
  change(changes: Partial<HrSession>): void;
  /** If storing fails, the samples wait for the next call. */
  flush(): Promise<void>;
}

export function createRecording({ db }: Core, started: HrSession): Recording {
  let session = started;
  let unstored: HrSample[] = [];
  let count = 0;
  let sum = 0;

  return {
    session: () => session,
    add(sample) {
      const { bpm } = sample;
      unstored.push(sample);
      count += 1;
      sum += bpm;
      const range = { max: Math.max(session.max ?? bpm, bpm), min: Math.min(session.min ?? bpm, bpm) };
      session = { ...session, ...range, avg: Math.round(sum / count) };
    },
    change(changes) {
      session = { ...session, ...changes };
    },
    async flush() {
      const batch = unstored;
      unstored = [];
      try {
        await putHeartSession(db, session, batch);
      } catch (error) {
        unstored = [...batch, ...unstored];
        throw error;
      }
    },
  };
}
