import type { SearchState } from '@/lib/stores/search';
import { SECOND_MS } from '@/utils/time';

import { FINDING_RULE } from './signal';

const EACH_FOR_MS = 12 * SECOND_MS;
const WALKING_HINTS = [
  'Walk slowly, and give the arrow a few steps to settle.',
  'Keep the phone the same way round. Turning it changes the signal.',
  'Your body blocks the signal. If it drops as you turn, the device is behind you.',
  'A muffled device may never read Very close. Look where the bar is at its best.',
  'No beeps? They play through any earbuds connected to this phone.',
];

/** The one line under the meter. */
export function hintFor({ active, signal, now, ringing }: SearchState): string {
  if (ringing.state === 'failed') return ringing.problem;
  if (ringing.state === 'ringing') return 'It has been asked to ring. Listen for it.';
  if (signal.state !== 'live' || !active) return FINDING_RULE;
  if (signal.heldZone === 'Very close') return 'Sweep the phone slowly over cushions, bags and coat pockets.';
  return WALKING_HINTS[Math.floor((now - active.startedAt) / EACH_FOR_MS) % WALKING_HINTS.length] ?? '';
}
