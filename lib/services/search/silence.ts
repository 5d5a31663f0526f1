import type { SilenceCause } from '@/lib/stores/search';
import { SECOND_MS } from '@/utils/time';

/** Nearly anything that advertises does so within this time. */
const ENOUGH_LISTENING_MS = 3 * SECOND_MS;
/** Below this, one more wall or a turned back is enough to take a signal out of hearing. */
const FADING_BELOW_DBM = -80;

export interface SilenceEvidence {
  /** The target's last smoothed signal, or null if it was never heard. */
  lastRssi: number | null;
  /** How long the scan has been letting every device through; 0 while it is filtered. */
  wideForMs: number;
  othersHeardLately: boolean;
  othersHeardEver: boolean;
}

export const hasFaded = (lastRssi: number): boolean => lastRssi < FADING_BELOW_DBM;

export function explainSilence(evidence: SilenceEvidence): SilenceCause {
  const { lastRssi, wideForMs, othersHeardLately, othersHeardEver } = evidence;
  const isAllQuiet = wideForMs >= ENOUGH_LISTENING_MS && !othersHeardLately;
  if (lastRssi === null) {
    if (isAllQuiet) return 'nothingHeard';
    return othersHeardLately ? 'othersOnly' : 'neverHeard';
  }
  if (hasFaded(lastRssi)) return 'faded';
  // A device does not take its neighbours with it when it switches off.
  return isAllQuiet && othersHeardEver ? 'nothingHeard' : 'stoppedStrong';
}
