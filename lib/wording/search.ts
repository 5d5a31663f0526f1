import type { Outage } from '@/lib/ble/outage';
import type { SearchState } from '@/lib/stores/search';

import { OUTAGES, headlineOf } from './signal';

/** What the search is waiting to be told, in a few words. */
export function questionOf({ signal, match: { by, candidates } }: SearchState): string | null {
  if (signal.state === 'audioOnly') return null;
  const offered = candidates.filter(({ isNeighbour }) => !isNeighbour);
  if (by === 'likeness' && offered.length === 0) return 'Following one that may be yours';
  if (offered.length === 0) return null;
  return offered.length > 1 || by === 'likeness' ? 'Several nearby may be yours' : 'One nearby may be yours';
}

/** The text of Android's sticky notification. */
export function stickyStatus(state: SearchState): string {
  const { active, signal, match } = state;
  const question = questionOf(state);
  if (question && signal.state !== 'notListening') return `${question}. Open the app to check.`;
  if (signal.state !== 'live') return `${headlineOf(signal)}.`;
  if (match.by === 'choice') return 'Following the one that you chose, which may be yours.';
  const guides = [active?.soundOn && 'beeps', active?.vibrationOn && 'vibration'].filter(Boolean);
  return guides.length > 0
    ? `Follow the ${guides.join(' and ')}.`
    : 'Sound and vibration are off. Open the app to see the signal.';
}

export function pausedAlert(name: string, reason: Outage): { title: string; body: string } {
  const why =
    reason === 'paused'
      ? `This phone cannot hear ${name} while it is locked. Open the app to carry on.`
      : `${OUTAGES[reason].title}, so ${name} cannot be heard. Open the app to carry on.`;
  return { title: 'Search paused', body: why };
}

export const timedOutAlert = (name: string): { title: string; body: string } => ({
  title: 'Search stopped',
  body: `The search for ${name} stopped after 30 minutes, to save battery.`,
});
