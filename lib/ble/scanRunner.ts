import type { Clock } from '@/lib/phone/clock';
import type { BleClient, BleFailure, Packet } from '@/types/ble';
import type { PhoneSystem } from '@/types/phone';
import { createQueue } from '@/utils/queue';

import { MAX_STARTS, START_WINDOW_MS, type ScanPlan, isWide } from './scanPolicy';

interface RunningScan {
  plan: ScanPlan;
  startedAt: number;
  /** Carried over from the scan before, if that was wide too. */
  wideSince: number | null;
}

/** The only caller of startScan and stopScan. It makes one call at a time, and counts Android's starts. */
export interface ScanRunner {
  current(): RunningScan | null;
  /** None while a new scan would have to wait, since the old one would stop meanwhile. */
  freeStarts(): number;
  start(plan: ScanPlan): void;
  stop(): void;
}

interface Parts {
  ble: BleClient;
  clock: Clock;
  os: PhoneSystem['os'];
  onPacket(packet: Packet): void;
  onFailure(failure: BleFailure): void;
}

export function createScanRunner({ ble, clock, os, onPacket, onFailure }: Parts): ScanRunner {
  const inTurn = createQueue();
  let scan: RunningScan | null = null;
  let startTimes: number[] = [];

  function stop(): void {
    if (!scan) return;
    scan = null;
    void inTurn(() => ble.stopScan());
  }

  async function launch(started: RunningScan): Promise<void> {
    // A direct connection may have begun while the last scan was stopping.
    if (scan === started && ble.scanMustWait()) scan = null;
    if (scan === started) return ble.startScan({ ...started.plan, onPacket, onFailure });
    // The system never saw this start.
    const unused = startTimes.indexOf(started.startedAt);
    if (unused >= 0) startTimes.splice(unused, 1);
  }

  return {
    current: () => scan,
    freeStarts() {
      startTimes = startTimes.filter((at) => clock.now() - at < START_WINDOW_MS);
      return ble.scanMustWait() ? 0 : MAX_STARTS - startTimes.length;
    },
    start(plan) {
      const now = clock.now();
      const started = { plan, startedAt: now, wideSince: isWide(plan) ? (scan?.wideSince ?? now) : null };
      stop();
      scan = started;
      if (os === 'android') startTimes.push(now);
      void inTurn(() => launch(started));
    },
    stop,
  };
}
