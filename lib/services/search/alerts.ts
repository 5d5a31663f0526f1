import { ROUTES } from '@/lib/routes';
import type { SearchSignal } from '@/lib/stores/search';
import { pausedAlert, timedOutAlert } from '@/lib/wording/search';
import { createQueue } from '@/utils/queue';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';

const NOTE_ID = 'search';
/** Gives a connection time to take over from the scan. */
const PAUSE_ALERT_AFTER_MS = 5 * SECOND_MS;

/** The notifications of a search that is off screen. Each leaves the tray when it is no longer true. */
export interface SearchAlerts {
  follow(signal: SearchSignal, title: string): void;
  timedOut(title: string): void;
  clear(): void;
}

export function createSearchAlerts({ phone, access, problems }: Core): SearchAlerts {
  const { notifications, screen, system } = phone;
  const inTurn = createQueue();
  let pausedBy: string | null = null;

  const notify = (work: () => Promise<void>): void =>
    void problems.attempt('The search’s notification failed.', inTurn(work));

  function clear(): void {
    pausedBy = null;
    // If this fails, an outdated notification stays until it is swiped away.
    inTurn(() => notifications.cancel(NOTE_ID)).catch(() => undefined);
  }

  return {
    clear,
    follow(signal, title) {
      const reason = signal.state === 'deaf' && !screen.isVisible() ? signal.reason : null;
      // Android's sticky notification gives every other reason.
      const toTell = access.mayNotify() && (system.os === 'ios' || reason === 'paused') ? reason : null;
      if (toTell === pausedBy) return;
      clear();
      pausedBy = toTell;
      if (!toTell) return;
      // Scheduled, because an iPhone may be suspended by then.
      const note = { id: NOTE_ID, ...pausedAlert(title, toTell), route: ROUTES.radar };
      notify(() => notifications.schedule(note, PAUSE_ALERT_AFTER_MS));
    },
    timedOut(title) {
      if (screen.isVisible() || !access.mayNotify()) return;
      notify(() => notifications.show({ id: NOTE_ID, ...timedOutAlert(title), route: ROUTES.radar }));
    },
  };
}
