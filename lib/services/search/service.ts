import type { StoreApi } from 'zustand/vanilla';

import { fingerprintOf } from '@/lib/ble/fingerprint';
import { putSearchSession } from '@/lib/db/searchSessions';
import { ROUTES } from '@/lib/routes';
import { type ActiveSearch, NO_SEARCH, type SearchState, createSearchStore } from '@/lib/stores/search';
import type { Fingerprint, SearchOutcome } from '@/types/records';
import { messageOf } from '@/utils/errors';

import type { Core } from '../core';
import type { SavedDevicesService } from '../savedDevices';
import { type Run, SEARCH_LIMIT_MS, startRun } from './run';

/** The one search that may run. It outlives the Radar screen. */
export interface SearchService {
  store: StoreApi<SearchState>;
  /** Carries on if this device is being searched for already; any other search is stopped. */
  start(device: Fingerprint, name: string): void;
  found(): Promise<void>;
  stop(): Promise<void>;
  /** Tries again to store how the last search ended. */
  storeOutcome(): Promise<void>;
  setSwitches(switches: Partial<Pick<ActiveSearch, 'soundOn' | 'vibrationOn'>>): void;
  resetBest(): void;
  choose(deviceId: string): void;
  ruleOut(deviceId: string): void;
  toggleRinging(): void;
}

export function createSearchService(core: Core, saved: SavedDevicesService): SearchService {
  const { clock, db, phone, problems, settings } = core;
  const store = createSearchStore();
  let run: Run | null = null;

  function put(search: ActiveSearch, outcome: SearchOutcome, endedAt: number | null): Promise<void> {
    const { id, startedAt, soundOn, vibrationOn, target } = search;
    const state = { checkedAt: clock.now(), wasLost: store.getState().signal.state === 'silent' };
    const { deviceId } = target;
    return putSearchSession(db, {
      id,
      deviceId,
      startedAt,
      endedAt,
      outcome,
      soundOn,
      vibrationOn,
      ...state,
    });
  }

  function checkpoint(): void {
    const { active } = store.getState();
    // The end of the search writes the whole record again, and that failure is the one to show.
    if (active) put(active, 'active', null).catch(() => undefined);
  }

  async function storeOutcome(): Promise<void> {
    const { ended } = store.getState();
    if (!ended) return;
    const storing = put(ended, ended.outcome, ended.endedAt).then(saved.reload);
    if (ended.outcome !== 'found')
      return void (await problems.attempt('The search was not recorded.', storing));
    const storeProblem = await storing.then(() => null, messageOf);
    if (store.getState().ended?.id === ended.id) store.setState({ ended: { ...ended, storeProblem } });
  }

  async function end(how: 'found' | 'stopped' | 'timedOut'): Promise<void> {
    const { active, signal } = store.getState();
    if (!active) return;
    run?.release();
    run = null;
    const unfound = signal.state === 'silent' ? 'lost_signal' : 'abandoned';
    const outcome = how === 'found' ? 'found' : unfound;
    const endedAt = Math.min(clock.now(), active.startedAt + SEARCH_LIMIT_MS);
    const ended = { ...active, outcome, endedAt, timedOut: how === 'timedOut', storeProblem: null } as const;
    store.setState({ ...NO_SEARCH, ended });
    await storeOutcome();
  }

  function timeOut(title: string): void {
    if (!phone.screen.isVisible() && core.access.mayNotify()) {
      const body = `The search for ${title} stopped after 30 minutes, to save battery.`;
      const note = { id: 'search', title: 'Search stopped', body, route: ROUTES.radar };
      void problems.attempt(body, phone.notifications.show(note));
    }
    void end('timedOut');
  }

  function start(device: Fingerprint, name: string): void {
    if (store.getState().active?.target.deviceId === device.deviceId) return;
    void end('stopped');
    const { soundDefault: soundOn, vibrationDefault: vibrationOn } = settings.store.getState();
    const startedAt = clock.now();
    const active = { id: core.newId(), target: fingerprintOf(device), name, startedAt, soundOn, vibrationOn };
    const title = saved.byAddress(device.deviceId)?.nickname ?? name;
    store.setState({ ...NO_SEARCH, active, now: startedAt });
    run = startRun(core, active, {
      store,
      ruledOut: saved.ruledOutFor(device.deviceId),
      title,
      checkpoint,
      stop: () => void end('stopped'),
      timeOut: () => timeOut(title),
    });
    run.feedback.setSwitches(active);
    run.tick();
    checkpoint();
  }

  return {
    store,
    start,
    found: () => end('found'),
    stop: () => end('stopped'),
    storeOutcome,
    setSwitches(switches) {
      const { active } = store.getState();
      if (!active) return;
      const next = { ...active, ...switches };
      store.setState({ active: next });
      run?.feedback.setSwitches(next);
      checkpoint();
    },
    resetBest: () =>
      store.setState(({ signal }) => ({ bestBar: signal.state === 'live' ? signal.bar : null })),
    choose(deviceId) {
      run?.matcher.choose(deviceId);
      run?.tick();
    },
    ruleOut(deviceId) {
      run?.matcher.ruleOut(deviceId);
      run?.tick();
    },
    toggleRinging: () => run?.toggleRinging(),
  };
}
