import type { Cancel } from '@/types/common';
import type { PhoneAlert } from '@/types/phone';
import { createQueue } from '@/utils/queue';
import { SECOND_MS } from '@/utils/time';

import type { Core } from './core';

const RETRY_CANCEL_AFTER_MS = 10 * SECOND_MS;

export type AlertContent = Omit<PhoneAlert, 'id'>;

/** One place in the notification tray. Nothing is posted while notifications are off, and no call rejects. */
export interface AlertSlot {
  /** Takes the place of whatever is shown or scheduled, and resolves once it is out or has failed. */
  show(content: AlertContent): Promise<unknown>;
  /** Has the system show it at this time on the app's clock, even if the app is suspended or gone by then. */
  schedule(content: AlertContent, at: number): void;
  clear(): void;
}

export function createAlertSlot({ phone, access, clock, problems }: Core, id: string): AlertSlot {
  const { notifications } = phone;
  const inTurn = createQueue();
  /** Tells a retry that the slot has been used again since. */
  let version = 0;
  let stopRetrying: Cancel | undefined;

  function post(work: () => Promise<void>): Promise<unknown> {
    if (!access.mayNotify()) return Promise.resolve();
    version += 1;
    stopRetrying?.();
    return problems.attempt('A notification could not be posted.', inTurn(work));
  }

  /** A scheduled notification that is not cancelled would later say something false, so this keeps trying. */
  function clear(): void {
    const cleared = ++version;
    stopRetrying?.();
    inTurn(() => notifications.cancel(id)).catch(() => {
      if (cleared === version) stopRetrying = clock.after(RETRY_CANCEL_AFTER_MS, clear);
    });
  }

  return {
    clear,
    show(content) {
      clear();
      return post(() => notifications.show({ id, ...content }));
    },
    schedule: (content, at) => void post(() => notifications.schedule({ id, ...content }, at - clock.now())),
  };
}
