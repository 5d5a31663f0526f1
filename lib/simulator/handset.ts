import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Cancel } from '@/types/common';
import type { BackgroundNotice, Buzz, Cue, Note } from '@/types/phone';
import { type Listeners, createListeners } from '@/utils/listeners';

import type { Profile } from './profiles';
import type { Timeline } from './timeline';

type Permission = 'unasked' | 'granted' | 'denied';

/** What the phone's owner sets. It outlasts the app. */
export interface HandsetSwitches {
  bluetoothOn: boolean;
  locationOn: boolean;
  online: boolean;
  locked: boolean;
  /** A battery saver has stopped the app: it runs no timers and hears nothing. */
  frozen: boolean;
  scanPermission: Permission;
  notifyPermission: Permission;
  /** How far the phone's clock has been set from the true time. */
  clockShiftMs: number;
  /** How calls to show, schedule or cancel a notification go wrong. */
  notificationFault: 'neverAnswers' | 'cancelFails' | null;
  /** How calls to start, update or stop the foreground service go wrong. */
  serviceFault: 'neverAnswers' | null;
}

/** What the app holds. All of it goes when the app is killed. */
export const NOTHING_HELD = {
  scanning: false,
  connections: 0,
  notice: null as BackgroundNotice | null,
  wakeLockUntil: 0,
  screenGuarded: false,
  audioOpen: false,
};

export interface HandsetState extends HandsetSwitches, Readonly<typeof NOTHING_HELD> {
  notes: Note[];
  /** The system screen that the app last opened. */
  openedSettings: 'app' | 'location' | 'bluetooth' | 'battery' | null;
  sharedFile: { name: string; text: string } | null;
}

export type Output = { at: number } & (
  { cue: Cue; volume: number } | { buzz: Buzz } | { announcement: string } | { scanStart: true }
);

/** The simulated phone, apart from the app that runs on it. */
export interface Handset {
  profile: Profile;
  store: StoreApi<HandsetState>;
  /** Everything that the phone plays, says or starts. */
  outputs: Listeners<Output>;
  scheduledNotes: Map<string, Cancel>;
  scanStartTimes: number[];
  /** Taps that no running app has taken yet. */
  pendingTaps: string[];
  taps: Listeners<void>;
  /** The route of the tap that last launched the app. Android replays it at each later launch, as from Recents. */
  launchIntent: string | null;
  /** Takes the id of one of the notice's `stops`. */
  stopPresses: Listeners<string>;
  /** Replaces a shown note with the same id, and leaves a scheduled one. */
  post(note: Note): void;
  withdraw(id: string): void;
  tap(route: string): void;
}

export function createHandset(
  profile: Profile,
  timeline: Timeline,
  switches: Partial<HandsetSwitches>,
): Handset {
  const store = createStore<HandsetState>(() => ({
    bluetoothOn: true,
    locationOn: true,
    online: true,
    locked: false,
    frozen: false,
    scanPermission: 'unasked',
    notifyPermission: 'unasked',
    clockShiftMs: 0,
    notificationFault: null,
    serviceFault: null,
    ...switches,
    ...NOTHING_HELD,
    notes: [],
    openedSettings: null,
    sharedFile: null,
  }));

  const handset: Handset = {
    profile,
    store,
    outputs: createListeners(),
    scheduledNotes: new Map(),
    scanStartTimes: [],
    pendingTaps: [],
    taps: createListeners(),
    launchIntent: null,
    stopPresses: createListeners(),
    withdraw(id) {
      handset.scheduledNotes.get(id)?.();
      handset.scheduledNotes.delete(id);
      store.setState(({ notes }) => ({ notes: notes.filter((note) => note.id !== id) }));
    },
    post(note) {
      if (store.getState().notifyPermission !== 'granted') return;
      store.setState(({ notes }) => ({ notes: [...notes.filter(({ id }) => id !== note.id), note] }));
      handset.outputs.emit({ at: timeline.now(), buzz: 'alert' });
    },
    tap(route) {
      store.setState(({ notes }) => ({ locked: false, notes: notes.filter((note) => note.route !== route) }));
      handset.pendingTaps.push(route);
      handset.taps.emit();
    },
  };
  return handset;
}
