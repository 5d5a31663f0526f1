import TinyQueue from 'tinyqueue';

import type { Cancel } from '@/types/common';

/** Simulated time. It moves only when told to: by a test, or by the browser's own clock. */
export interface Timeline {
  now(): number;
  after(delayMs: number, run: () => void): Cancel;
  every(intervalMs: number, run: () => void): Cancel;
  nextEventAt(): number;
  runUntil(time: number): void;
}

interface TimelineEvent {
  at: number;
  order: number;
  run: (() => void) | null;
}

export function createTimeline(startMs: number): Timeline {
  const events = new TinyQueue<TimelineEvent>([], (a, b) => a.at - b.at || a.order - b.order);
  let now = startMs;
  let order = 0;

  function after(delayMs: number, run: () => void): Cancel {
    const event: TimelineEvent = { at: now + Math.round(delayMs), order: order++, run };
    events.push(event);
    return () => void (event.run = null);
  }

  const nextEventAt = (): number => events.peek()?.at ?? Infinity;

  return {
    now: () => now,
    after,
    every(intervalMs, run) {
      const repeat = (): void => {
        cancel = after(intervalMs, repeat);
        run();
      };
      let cancel = after(intervalMs, repeat);
      return () => cancel();
    },
    nextEventAt,
    runUntil(time) {
      while (nextEventAt() <= time) {
        now = Math.max(now, nextEventAt());
        events.pop()?.run?.();
      }
      now = Math.max(now, time);
    },
  };
}
