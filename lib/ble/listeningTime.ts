import { SECOND_MS } from '@/utils/time';

/** The scan is reviewed every second, so a gap this long means that the app was not running. */
export const FROZEN_AFTER_MS = 3 * SECOND_MS;

/** How long one claim's devices would really have been heard. */
export interface ListeningTime {
  totalMs(): number;
  /** The start of the current unbroken stretch, or null while not listening. */
  since(): number | null;
  /** Adds the time since the last call, unless the app slept through it, and notes how things stand now. */
  advance(now: number, isListening: boolean, wasFrozen: boolean): void;
}

export function createListeningTime(): ListeningTime {
  let totalMs = 0;
  let since: number | null = null;
  let countedTo = 0;

  return {
    totalMs: () => totalMs,
    since: () => since,
    advance(now, isListening, wasFrozen) {
      if (wasFrozen) since = null;
      if (since !== null) totalMs += now - countedTo;
      countedTo = now;
      since = isListening ? (since ?? now) : null;
    },
  };
}
