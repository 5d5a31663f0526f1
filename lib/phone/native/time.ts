import type { Pocket } from '@/modules/pocket';
import type { TimeSource } from '@/types/phone';
import type { After } from '@/utils/timeLimit';

/** For the time limits of the phone's own parts, which exist before the app's clock does. */
export const afterTimeout: After = (delayMs, run) => {
  const timer = setTimeout(run, delayMs);
  return () => clearTimeout(timer);
};

/** `performance.now()` stands still while the phone sleeps, so it serves only a build without the module. */
function createElapsedClock({ android, ios }: Pocket): () => number {
  const pocket = android ?? ios;
  if (!pocket) return () => performance.now();
  let readAtMs = NaN;
  let elapsedMs = 0;
  // Every packet asks the time, so native code is asked at most once in a millisecond.
  return () => {
    const wallMs = Date.now();
    if (wallMs !== readAtMs) elapsedMs = pocket.elapsedMs();
    readAtMs = wallMs;
    return elapsedMs;
  };
}

/** Android can stall JavaScript timers with the screen off, so a native tick races each one. */
export function createTimeSource(pocket: Pocket): TimeSource {
  const { android } = pocket;
  let alarm: { id: number; timer: ReturnType<typeof setTimeout>; ring(): void } | null = null;
  let lastId = 0;

  function onDue(id: number): void {
    if (alarm?.id !== id) return;
    const { timer, ring } = alarm;
    alarm = null;
    clearTimeout(timer);
    ring();
  }

  android?.addListener('onTick', ({ id }) => onDue(id));

  return {
    wallMs: () => Date.now(),
    elapsedMs: createElapsedClock(pocket),
    setAlarm(delayMs, ring) {
      if (alarm) clearTimeout(alarm.timer);
      const id = ++lastId;
      const wholeDelayMs = Math.max(0, Math.ceil(delayMs));
      alarm = { id, ring, timer: setTimeout(() => onDue(id), wholeDelayMs) };
      android?.tickAfter(wholeDelayMs, id);
    },
  };
}
