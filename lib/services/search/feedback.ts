import type { Cancel } from '@/types/common';
import type { LiveSignal } from '@/types/radar';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';

const COLDER_CUE_EVERY_MS = 3 * SECOND_MS;
/** Beats are muted for this long after the "colder" cue, so that it stands out. */
const COLDER_CUE_MS = 400;

interface Switches {
  soundOn: boolean;
  vibrationOn: boolean;
}

/** Beeps and vibrates at the signal's pace. */
export interface Feedback {
  /** Null while there is no live signal, which is silent. */
  follow(signal: LiveSignal | null): void;
  setSwitches(switches: Switches): void;
  stop(): void;
}

export function createFeedback({ clock, phone, settings, problems }: Core): Feedback {
  const { sound, vibrator } = phone;
  let switches: Switches = { soundOn: false, vibrationOn: false };
  let live: LiveSignal | null = null;
  let lastBeatAt = -Infinity;
  let colderAt = -Infinity;
  let cancelBeat: Cancel | undefined;

  function perform({ arrow, firm, bar }: LiveSignal, now: number): void {
    if (now - colderAt < COLDER_CUE_MS) return;
    const isColder = firm && arrow === 'colder' && now - colderAt >= COLDER_CUE_EVERY_MS;
    if (isColder) colderAt = now;
    if (switches.soundOn) {
      sound.play(isColder ? { kind: 'colder' } : { kind: 'beep', bar }, settings.store.getState().volume);
    }
    if (switches.vibrationOn) vibrator.buzz(isColder ? 'colder' : 'pulse');
  }

  /** A beat is timed from when the last one was due, not from when it ran, so lateness does not add up. */
  function beat(dueAt: number): void {
    if (!live) return;
    const now = clock.now();
    lastBeatAt = now - dueAt < live.intervalMs / 2 ? dueAt : now;
    perform(live, now);
    schedule();
  }

  function schedule(): void {
    cancelBeat?.();
    if (!live) return;
    const now = clock.now();
    const dueAt = Math.max(now, lastBeatAt + live.intervalMs);
    cancelBeat = clock.after(dueAt - now, () => beat(dueAt));
  }

  function setSwitches(next: Switches): void {
    if (next.soundOn && !switches.soundOn) void problems.attempt('The beeps cannot be played.', sound.open());
    if (!next.soundOn && switches.soundOn) sound.close();
    if (!next.vibrationOn && switches.vibrationOn) vibrator.stop();
    switches = next;
  }

  function follow(signal: LiveSignal | null): void {
    const paceChanged = signal?.intervalMs !== live?.intervalMs;
    live = signal;
    if (paceChanged) schedule();
  }

  return {
    follow,
    setSwitches,
    stop() {
      follow(null);
      setSwitches({ soundOn: false, vibrationOn: false });
    },
  };
}
