import type { Candidate } from '@/lib/identity/match';
import type { SlowDevice } from '@/lib/radar/reading';
import type { ActiveSearch } from '@/lib/stores/search';
import type { Product } from '@/types/records';
import { SECOND_MS } from '@/utils/time';

import { shortNameOf } from './devices';
import { lowestBattery } from './signal';

/** About what a small phone's header holds. */
const TITLE_LENGTH = 22;

/** Two packets differ by chance as well, so this claims little. */
const LAST_STEP = {
  stronger: 'The last seemed stronger',
  weaker: 'The last seemed weaker',
  same: 'The last was much the same',
};

/** For a device that is not saved: its name, or what it is if it has none or the name would be cut off. */
export function titleOf({ name, target, purpose }: ActiveSearch, { description, model }: Product): string {
  if (purpose === 'tracker') return name;
  const hasName = (target.advertisedName ?? target.pairing?.name ?? null) !== null;
  const titles = [hasName ? name : null, description, model].filter((title) => title !== null);
  return titles.find((title) => title.length <= TITLE_LENGTH) ?? titles[0] ?? name;
}

export function slowLines({ nextDueAt, lastStep }: SlowDevice, now: number): string[] {
  const seconds = Math.floor((nextDueAt - now) / SECOND_MS);
  const due = seconds > 0 ? `Next reading in ${seconds} s` : 'Next reading due now';
  return lastStep ? [due, LAST_STEP[lastStep]] : [due];
}

/** What tells one look-alike from the next. */
export function describeCandidate({ name, product }: Candidate): { title: string; clues: string[] } {
  const title = shortNameOf({ advertisedName: name, pairing: null, product });
  const battery = lowestBattery(product);
  const clues = [
    product.description?.includes(title) ? null : product.description,
    product.colour?.replace(/^./, (letter) => letter.toUpperCase()) ?? null,
    battery === null ? null : `Battery ${battery}%`,
  ];
  return { title, clues: clues.filter((clue) => clue !== null) };
}

export const lookAlikeCount = (count: number): string =>
  count === 1 ? 'One like it is nearby' : `${count} like it are nearby`;

export function candidatesQuestion(candidates: Candidate[]): string {
  if (candidates.length === 0) return 'None like it is nearby';
  if (candidates.every(({ isNeighbour }) => isNeighbour)) return lookAlikeCount(candidates.length);
  return candidates.length === 1 ? 'Is this one yours?' : 'Which one is yours?';
}
