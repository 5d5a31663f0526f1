import type { Pocket } from '@/modules/pocket';
import type { TimeSource } from '@/types/phone';

/** Android can stall JavaScript timers with the screen off, so a native tick races each one. */
export function createTimeSource({ android }: Pocket): TimeSource {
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
    elapsedMs: () => performance.now(),
    setAlarm(delayMs, ring) {
      if (alarm) clearTimeout(alarm.timer);
      const id = ++lastId;
      const wholeDelayMs = Math.max(0, Math.ceil(delayMs));
      alarm = { id, ring, timer: setTimeout(() => onDue(id), wholeDelayMs) };
      android?.tickAfter(wholeDelayMs, id);
    },
  };
}
