import { ROUTES } from '@/lib/routes';
import type { SearchSignal } from '@/lib/stores/search';
import { pausedAlert, timedOutAlert } from '@/lib/wording/search';
import { SECOND_MS } from '@/utils/time';

import { createAlertSlot } from '../alertSlot';
import type { Core } from '../core';

/** Gives a connection time to take over from the scan. */
const PAUSE_ALERT_AFTER_MS = 5 * SECOND_MS;

/** The notifications of a search that is off screen. Each leaves the tray when it is no longer true. */
export interface SearchAlerts {
  follow(signal: SearchSignal, title: string): void;
  timedOut(title: string): void;
  clear(): void;
}

export function createSearchAlerts(core: Core): SearchAlerts {
  const { screen, system } = core.phone;
  const slot = createAlertSlot(core, 'search');
  let pausedBy: string | null = null;

  function clear(): void {
    pausedBy = null;
    slot.clear();
  }

  return {
    clear,
    follow(signal, title) {
      const reason = signal.state === 'notListening' && !screen.isVisible() ? signal.reason : null;
      // Android's sticky notification gives every other reason.
      const toTell = system.os === 'ios' || reason === 'paused' ? reason : null;
      if (toTell === pausedBy) return;
      clear();
      pausedBy = toTell;
      // Scheduled, because an iPhone may be suspended by then.
      const at = core.clock.now() + PAUSE_ALERT_AFTER_MS;
      if (toTell) slot.schedule({ ...pausedAlert(title, toTell), route: ROUTES.radar }, at);
    },
    timedOut(title) {
      if (!screen.isVisible()) void slot.show({ ...timedOutAlert(title), route: ROUTES.radar });
    },
  };
}
