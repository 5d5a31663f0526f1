import type { Cancel } from '@/types/common';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';

const POLL_EVERY_MS = SECOND_MS / 2;

/** Reads a device's signal over a connection, for when its adverts cannot be heard. */
export interface Poller {
  /** Keeps a connection to this device, or to none. */
  aimAt(deviceId: string | null): void;
  isConnected(deviceId: string): boolean;
}

export function createPoller(
  { links, clock }: Core,
  onRssi: (deviceId: string, rssi: number) => void,
): Poller {
  let aim: { deviceId: string; cancel: Cancel } | null = null;
  let isConnected = false;

  function keepPolling(deviceId: string): Cancel {
    return links.keep(deviceId, {
      onConnect(connection) {
        let isOpen = true;
        let isReading = false;
        isConnected = true;
        function poll(): void {
          if (isReading) return;
          isReading = true;
          connection
            .readRssi()
            .then((rssi) => isOpen && onRssi(deviceId, rssi))
            // A missed reading is silence, which the search already explains.
            .catch(() => undefined)
            .finally(() => (isReading = false));
        }
        const stopPolling = clock.every(POLL_EVERY_MS, poll);
        poll();
        return () => {
          isOpen = isConnected = false;
          stopPolling();
        };
      },
    });
  }

  return {
    isConnected: (deviceId) => isConnected && aim?.deviceId === deviceId,
    aimAt(deviceId) {
      if (deviceId === (aim?.deviceId ?? null)) return;
      aim?.cancel();
      aim = deviceId === null ? null : { deviceId, cancel: keepPolling(deviceId) };
    },
  };
}
