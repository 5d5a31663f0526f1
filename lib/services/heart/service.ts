import type { StoreApi } from 'zustand/vanilla';

import * as records from '@/lib/db/heartSessions';
import { ROUTES } from '@/lib/routes';
import { type HeartState, NO_STRAP, type Pulse, type Strap, createHeartStore } from '@/lib/stores/heart';
import type { Cancel, ChartPoint } from '@/types/common';
import type { HrSample, HrSession } from '@/types/records';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { Core } from '../core';
import { type Recording, createRecording } from './recording';
import { followStrap } from './strap';

export const RECENT_MS = 2 * MINUTE_MS;
const FLUSH_EVERY_MS = 2 * SECOND_MS;
/** A forgotten session must not hold the wake lock for ever. */
const SESSION_LIMIT_MS = 24 * HOUR_MS;

export interface HeartService {
  store: StoreApi<HeartState>;
  connect(strap: Strap): void;
  /** Does nothing while a session needs the strap. */
  disconnect(): void;
  start(): void;
  stop(): Promise<void>;
  save(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  chartOf(session: HrSession): Promise<ChartPoint[]>;
  /** Loads past sessions, closing any that died with the app. */
  restore(): Promise<void>;
}

export function createHeartService(core: Core): HeartService {
  const { clock, db, keepAlive, problems, settings } = core;
  const store = createHeartStore();
  let strapHeld: Cancel[] = [];
  let run: { recording: Recording; held: Cancel[] } | null = null;
  /** Stopped sessions that are not saved yet. They may hold samples that could not be stored. */
  const unsaved = new Map<string, Recording>();

  const flush = (recording: Recording): Promise<boolean> =>
    problems.attempt('The heart session is kept in memory, but could not be stored.', recording.flush());

  function onPulse(pulse: Pulse): void {
    const isLost = pulse.state !== 'beating' && pulse.state !== 'noContact';
    run?.recording.change({ state: isLost ? 'paused_lost' : 'running' });
    store.setState({ pulse, session: run?.recording.session() ?? null });
    keepAlive.refresh();
  }

  function onSample(sample: HrSample): void {
    run?.recording.add(sample);
    const recent = [...store.getState().recent.filter(({ t }) => sample.t - t <= RECENT_MS), sample];
    store.setState({ recent, session: run?.recording.session() ?? null });
  }

  function tick(): void {
    const now = clock.now();
    store.setState({ now });
    if (run && now - run.recording.session().startedAt >= SESSION_LIMIT_MS) void stop();
  }

  function disconnect(): void {
    if (run) return;
    strapHeld.forEach((cancel) => cancel());
    strapHeld = [];
    store.setState(NO_STRAP);
  }

  function start(): void {
    const { strap, pulse } = store.getState();
    if (run || !strap) return;
    const startedAt = clock.now();
    const recording = createRecording(core, {
      id: core.newId(),
      strapDeviceId: strap.deviceId,
      strapName: strap.name,
      startedAt,
      endedAt: null,
      state: 'running',
      avg: null,
      max: null,
      min: null,
      maxHr: settings.store.getState().maxHr,
      recordedMs: 0,
      pausedMs: 0,
      saved: false,
    });
    const job = {
      title: 'Heart session',
      status: () =>
        recording.session().state === 'paused_lost' ? 'Paused until the strap is back.' : 'Recording.',
      route: ROUTES.heart,
      endsAt: startedAt + SESSION_LIMIT_MS,
      showCountdown: false,
      stop,
    };
    run = { recording, held: [keepAlive.hold(job), clock.every(FLUSH_EVERY_MS, () => flush(recording))] };
    onPulse(pulse);
    tick();
    void flush(recording);
  }

  async function stop(): Promise<void> {
    if (!run) return;
    const { recording, held } = run;
    run = null;
    recording.change({ state: 'stopped', endedAt: clock.now() });
    const session = recording.session();
    const storing = flush(recording);
    unsaved.set(session.id, recording);
    held.forEach((cancel) => cancel());
    disconnect();
    store.setState(({ past }) => ({ past: [session, ...past] }));
    await storing;
  }

  async function save(id: string): Promise<void> {
    const session = store.getState().past.find((past) => past.id === id);
    if (!session) return;
    const recording = unsaved.get(id) ?? createRecording(core, session);
    recording.change({ saved: true });
    if (!(await problems.attempt('The session was not saved.', recording.flush()))) return;
    unsaved.delete(id);
    store.setState(({ past }) => ({ past: past.map((old) => (old.id === id ? recording.session() : old)) }));
  }

  async function remove(id: string): Promise<void> {
    await records.deleteHeartSession(db, id);
    unsaved.delete(id);
    store.setState(({ past }) => ({ past: past.filter((old) => old.id !== id) }));
  }

  return {
    store,
    connect(strap) {
      if (run) return;
      disconnect();
      store.setState({ strap, now: clock.now() });
      strapHeld = [followStrap(core, strap.deviceId, { onPulse, onSample }), clock.every(SECOND_MS, tick)];
    },
    disconnect,
    start,
    stop,
    save,
    remove,
    chartOf: (session) => records.heartChart(db, session),
    async restore() {
      unsaved.clear();
      await problems.attempt(
        'An unfinished heart session could not be closed.',
        records.closeInterruptedHeartSessions(db),
      );
      store.setState({ past: await records.listHeartSessions(db) });
    },
  };
}
