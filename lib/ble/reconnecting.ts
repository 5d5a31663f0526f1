import type { Clock } from '@/lib/phone/clock';
import type { BleClient, ConnectAttempt } from '@/types/ble';
import type { Cancel } from '@/types/common';
import type { PhoneSystem } from '@/types/phone';
import { SECOND_MS } from '@/utils/time';

/** An attempt that ends sooner than this, connected or not, lengthens the pause before the next. */
const STEADY_AFTER_MS = 10 * SECOND_MS;
const FIRST_PAUSE_MS = SECOND_MS;
/** A locked iPhone is suspended about 10 s after a drop, and must have asked again by then. */
const LONGEST_PAUSE_MS = { android: 30 * SECOND_MS, ios: 8 * SECOND_MS };

export interface ReconnectParts {
  ble: BleClient;
  clock: Clock;
  os: PhoneSystem['os'];
}

interface Reconnection<Result> {
  attempt(onDisconnect: () => void, isFirst: boolean): ConnectAttempt<Result>;
  /** What it returns is called when that connection ends. */
  onReady(result: Result): Cancel | void;
  onFailure(error: unknown): void;
}

/** Connects, and connects again after each drop or failure, until cancelled. */
export function keepConnecting<Result>(
  { ble, clock, os }: ReconnectParts,
  user: Reconnection<Result>,
): Cancel {
  let attempt: ConnectAttempt<Result> | null = null;
  let cleanUp: Cancel | void;
  let cancelPause: Cancel | null = null;
  let pauseMs = 0;
  let isKept = true;

  function endAttempt(): void {
    const [ended, last] = [attempt, cleanUp];
    attempt = null;
    cleanUp = undefined;
    last?.();
    ended?.close();
  }

  function tryAgain(startedAt: number): void {
    endAttempt();
    if (!isKept) return;
    if (clock.now() - startedAt >= STEADY_AFTER_MS) pauseMs = 0;
    const waitMs = pauseMs;
    pauseMs = Math.min(Math.max(FIRST_PAUSE_MS, pauseMs * 2), LONGEST_PAUSE_MS[os]);
    if (waitMs === 0) tryConnecting();
    else cancelPause = clock.after(waitMs, tryConnecting);
  }

  function tryConnecting(isFirst = false): void {
    cancelPause = null;
    const startedAt = clock.now();
    const current = user.attempt(() => tryAgain(startedAt), isFirst);
    attempt = current;
    current.ready.then(
      (result) => {
        if (attempt !== current) return;
        const undo = user.onReady(result);
        // The user may have cancelled from inside onReady.
        if (attempt === current) cleanUp = undo;
        else undo?.();
      },
      (error: unknown) => {
        if (attempt !== current) return;
        user.onFailure(error);
        tryAgain(startedAt);
      },
    );
  }

  // Turning Bluetooth off ends every attempt, and a suspended iPhone runs no timer to make another.
  const stopFollowingRadio = ble.onRadioState((state) => {
    if (state !== 'on' || !cancelPause) return;
    cancelPause();
    pauseMs = 0;
    tryConnecting();
  });

  tryConnecting(true);
  return () => {
    isKept = false;
    stopFollowingRadio();
    cancelPause?.();
    endAttempt();
  };
}
