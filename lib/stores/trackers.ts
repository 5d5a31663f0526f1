import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Deafness } from '@/types/listening';
import type { TrackerSighting } from '@/types/records';

export interface TrackerScan {
  running: boolean;
  listenedMs: number;
  deafness: Deafness | null;
  heardIds: string[];
}

export interface TrackersState {
  /** Most recently seen first. */
  sightings: TrackerSighting[];
  /** The running scan, or else the last one since launch. */
  scan: TrackerScan | null;
}

export const createTrackersStore = (): StoreApi<TrackersState> =>
  createStore<TrackersState>(() => ({ sightings: [], scan: null }));
