import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Deafness } from '@/types/listening';
import type { DeviceKind, Fingerprint, SavedDevice } from '@/types/records';

/** The answers to "What did you lose?". */
export const LOST_KINDS = ['earbuds', 'wearable', 'anything'] as const;
export type LostKind = (typeof LOST_KINDS)[number];

/** Empty for any kind. */
export const KINDS_OF: Record<LostKind, DeviceKind[]> = {
  earbuds: ['earbuds'],
  wearable: ['watch', 'band'],
  anything: [],
};

/** One thing that the user may pick: heard, paired, or both. */
export interface PickRow {
  key: string;
  /** What is searched for and saved. */
  device: Fingerprint;
  title: string;
  details: string;
  kind: DeviceKind | null;
  /** Null for a paired device that is not heard. `bar` is null once the reading is too old to show. */
  signal: { bar: number | null; secondsAgo: number } | null;
  isConnected: boolean;
  isNew: boolean;
  isSaved: boolean;
  /** The saved device that this may be, under a new address. */
  resembles: SavedDevice | null;
}

export type SectionId = 'phone' | 'new' | 'nearby' | 'matches' | 'maybe' | 'clutter';

export interface PickSection {
  id: SectionId;
  title: string | null;
  rows: PickRow[];
  /** A line after the rows that opens to show more. `rows` is empty while it is shut. */
  fold: { label: string; isOpen: boolean; rows: PickRow[] } | null;
}

export interface PickerState {
  lost: LostKind;
  text: string;
  sections: PickSection[];
  hiddenCount: number;
  deafness: Deafness | null;
  /** Whether the phone has listened long enough for a missing device to mean something. */
  listenedLong: boolean;
}

export const createPickerStore = (lost: LostKind): StoreApi<PickerState> =>
  createStore<PickerState>(() => ({
    lost,
    text: '',
    sections: [],
    hiddenCount: 0,
    deafness: null,
    listenedLong: false,
  }));
