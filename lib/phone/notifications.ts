import type { PhoneAlert, Notifications } from '@/types/phone';
import { createQueue } from '@/utils/queue';
import { SECOND_MS } from '@/utils/time';
import { type After, withTimeLimit } from '@/utils/timeLimit';

import { failingAs } from './failingAs';
import { createTaps } from './taps';
import type { Tray } from './tray';

export const NOTIFICATION_CALL_LIMIT_MS = 2 * SECOND_MS;
const SHOW_FAILED = 'Could not show a notification. Check that notifications are allowed in Settings.';
const CANCEL_FAILED = 'Could not remove a notification.';

/** The order, time limits and taps that the real phone and the simulated one share. */
export function createNotifications(
  tray: Tray,
  { now, after }: { now(): number; after: After },
): Notifications {
  /** The library works on a pool of threads, where a cancel could overtake the alert that it is meant for. */
  const inTurn = createQueue();
  const inTime = (call: Promise<unknown>): Promise<unknown> =>
    withTimeLimit(call, NOTIFICATION_CALL_LIMIT_MS, after);

  /** Removing the earlier alert makes the new one sound afresh. If that fails, the new one is still posted. */
  function replace({ id }: PhoneAlert, post: () => Promise<unknown>): Promise<void> {
    return failingAs(SHOW_FAILED, () =>
      inTurn(async () => {
        await inTime(tray.cancel(id)).catch(() => undefined);
        await inTime(post());
      }),
    );
  }

  function remove(cancel: () => Promise<unknown>): Promise<void> {
    return failingAs(CANCEL_FAILED, () => inTurn(() => inTime(cancel())));
  }

  return {
    show: (alert) => replace(alert, () => tray.display(alert)),
    schedule(alert, delayMs) {
      const dueAt = now() + delayMs;
      return replace(alert, () => tray.schedule(alert, Math.max(0, dueAt - now())));
    },
    cancel: (id) => remove(() => tray.cancel(id)),
    cancelAll: () => remove(tray.cancelAll),
    onTap: createTaps(tray, now),
  };
}
