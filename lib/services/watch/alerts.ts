import { type AlertSlot, createAlertSlot } from '../alertSlot';
import type { Core } from '../core';

/** A watch's notifications: its result, and the latest device that may be the right one. */
export interface WatchAlerts {
  result: AlertSlot;
  possible: AlertSlot;
  clear(): void;
}

export function createWatchAlerts(core: Core): WatchAlerts {
  const result = createAlertSlot(core, 'watch');
  const possible = createAlertSlot(core, 'watch-possible');
  return { result, possible, clear: () => [result, possible].forEach((slot) => slot.clear()) };
}
