import type { Product } from '@/types/records';

/** A device that may be the target, offered for the user to choose. */
export interface Candidate {
  deviceId: string;
  /** The first address that it was heard under, which outlasts its changes of address. */
  originId: string;
  name: string | null;
  product: Product;
  bar: number;
  /** It has been heard together with the target, so it is probably someone else's. */
  isNeighbour: boolean;
}

/**
 * Why an address is followed.
 * - `address`: it is saved, paired or confirmed.
 * - `handover`: it started as such an address stopped.
 * - `likeness`: it is the only look-alike in range.
 * - `choice`: the user is trying it.
 */
export type Evidence = 'address' | 'handover' | 'likeness' | 'choice';

export interface Match {
  by: Evidence | null;
  deviceId: string | null;
  /** Goes up when another device is followed, and not when the same one changes its address. */
  track: number;
  candidates: Candidate[];
  hasRulings: boolean;
}

export const NO_MATCH: Match = { by: null, deviceId: null, track: 0, candidates: [], hasRulings: false };

/** Whether an address is followed that the user has yet to confirm. */
export const isGuess = ({ by }: Match): boolean => by !== null && by !== 'address';
