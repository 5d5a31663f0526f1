import { setImmediate } from 'node:timers';

import type { Timeline } from '@/lib/simulator/timeline';

/** Lets every pending promise settle, also where a screen test has faked the timers. */
export const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** Lets simulated time pass, in steps between which promises settle. */
export async function passTime(timeline: Timeline, durationMs: number, stepMs: number): Promise<void> {
  const end = timeline.now() + durationMs;
  await settle();
  while (timeline.now() < end) {
    timeline.runUntil(Math.min(end, timeline.now() + Math.round(stepMs)));
    await settle();
  }
}
