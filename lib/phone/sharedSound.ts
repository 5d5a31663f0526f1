import type { Sound } from '@/types/phone';

/** A sound output for one user. */
export interface Speaker extends Sound {
  /** Cuts short whatever is playing, and stays open. */
  hush(): void;
}

/** Counts users, so that the end of a chirp does not take the session from the beeps. */
export function shareSound(speaker: Speaker): Sound {
  let users = 0;
  return {
    play: speaker.play,
    open() {
      users += 1;
      return speaker.open();
    },
    close() {
      if (users === 0) return;
      users -= 1;
      if (users === 0) speaker.close();
      else speaker.hush();
    },
  };
}
