import type { Comparison } from './reading';

/** Two levels are the same unless they differ by more than the margin. */
export function compare(dbm: number, earlierDbm: number, marginDb: number): Comparison {
  if (Math.abs(dbm - earlierDbm) <= marginDb) return 'same';
  return dbm > earlierDbm ? 'stronger' : 'weaker';
}
