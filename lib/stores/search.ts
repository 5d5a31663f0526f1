import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Deafness } from '@/types/listening';
import type { LiveSignal } from '@/types/radar';
import type { Fingerprint, SearchOutcome } from '@/types/records';

/** Why a listening phone does not hear the device, as far as the evidence goes. */
export type SilenceCause = 'nothingHeard' | 'othersOnly' | 'neverHeard' | 'faded' | 'stoppedStrong';

export type SearchSignal =
  | { state: 'waiting' }
  | ({ state: 'live' } & LiveSignal)
  | { state: 'silent'; cause: SilenceCause; lastHeardAt: number | null }
  | { state: 'deaf'; reason: Deafness };

/** A device that may be the target, offered for the user to choose. */
export interface Candidate {
  deviceId: string;
  bar: number;
}

export interface Match {
  /** How the followed device was identified: by its address, by name and maker, or by the user. */
  by: 'address' | 'name' | 'choice' | null;
  deviceId: string | null;
  candidates: Candidate[];
}

export interface ActiveSearch {
  id: string;
  target: Fingerprint;
  /** What to call the target unless it is saved. */
  name: string;
  startedAt: number;
  soundOn: boolean;
  vibrationOn: boolean;
}

export interface EndedSearch extends ActiveSearch {
  outcome: SearchOutcome;
  endedAt: number;
  timedOut: boolean;
  /** Why the outcome could not be stored, if it could not. */
  storeProblem: string | null;
}

export type Ringing = { state: 'idle' | 'connecting' | 'ringing' } | { state: 'failed'; problem: string };

export interface SearchState {
  active: ActiveSearch | null;
  ended: EndedSearch | null;
  signal: SearchSignal;
  match: Match;
  /** The search's clock, which moves once a second. */
  now: number;
  /** The highest bar since the start or the last reset. */
  bestBar: number | null;
  /** Smoothed dBm for each second of the last minute, oldest first; null where nothing was heard. */
  trail: (number | null)[];
  ringing: Ringing;
}

export const NO_SEARCH: SearchState = {
  active: null,
  ended: null,
  signal: { state: 'waiting' },
  match: { by: null, deviceId: null, candidates: [] },
  now: 0,
  bestBar: null,
  trail: [],
  ringing: { state: 'idle' },
};

export const createSearchStore = (): StoreApi<SearchState> => createStore(() => NO_SEARCH);
