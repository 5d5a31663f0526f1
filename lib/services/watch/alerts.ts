import type { Core } from '../core';
import { type NotificationSlot, createNotificationSlot } from '../notificationSlot';

/** A watch's notifications: its result, and the latest device that may be the right one. */
export interface WatchAlerts {
  result: NotificationSlot;
  possible: NotificationSlot;
  clear(): void;
}

export function createWatchAlerts(core: Core): WatchAlerts {
  const result = createNotificationSlot(core, 'watch');
  const possible = createNotificationSlot(core, 'watch-possible');
  return { result, possible, clear: () => [result, possible].forEach((slot) => slot.clear()) };
}
