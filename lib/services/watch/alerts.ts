import type { Note } from '@/types/phone';
import { createQueue } from '@/utils/queue';

import type { Core } from '../core';

const RESULT_ID = 'watch';
const POSSIBLE_ID = 'watch-possible';

type Content = Omit<Note, 'id'>;

/** A watch's notifications: its result, and the latest device that may be the right one. */
export interface WatchAlerts {
  /** Has the system show this later, in case the app is suspended or gone by then. */
  scheduleResult(content: Content, delayMs: () => number): void;
  /** Takes the place of all others. Resolves once it is out, or has failed. */
  showResult(content: Content): Promise<unknown>;
  showPossible(content: Content): void;
  withdrawPossible(): void;
  clear(): void;
}

export function createWatchAlerts({ phone: { notifications }, access, problems }: Core): WatchAlerts {
  const inTurn = createQueue();

  const post = (work: () => Promise<void>): Promise<unknown> =>
    access.mayNotify() ? problems.attempt('The notification failed.', inTurn(work)) : Promise.resolve();

  /** If this fails, an outdated notification stays, which must not cost the next one. */
  const cancel = (id: string): void => void inTurn(() => notifications.cancel(id)).catch(() => undefined);

  function clear(): void {
    cancel(RESULT_ID);
    cancel(POSSIBLE_ID);
  }

  return {
    clear,
    scheduleResult: (content, delayMs) =>
      void post(() => notifications.schedule({ id: RESULT_ID, ...content }, delayMs())),
    showResult(content) {
      cancel(RESULT_ID);
      const showing = post(() => notifications.show({ id: RESULT_ID, ...content }));
      cancel(POSSIBLE_ID);
      return showing;
    },
    showPossible: (content) => void post(() => notifications.show({ id: POSSIBLE_ID, ...content })),
    withdrawPossible: () => cancel(POSSIBLE_ID),
  };
}
