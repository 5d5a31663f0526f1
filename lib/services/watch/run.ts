import type { StoreApi } from 'zustand/vanilla';

import { fingerprintOf } from '@/lib/identity/fingerprint';
import { ROUTES } from '@/lib/routes';
import type { WatchState } from '@/lib/stores/watch';
import { shortNameOf } from '@/lib/wording/devices';
import { possibleAlert, unattendedResult, watchStatus } from '@/lib/wording/watch';
import type { Cancel } from '@/types/common';
import type { WatchJob } from '@/types/records';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { Core } from '../core';
import type { WatchAlerts } from './alerts';
import type { WatchListener } from './listener';
import { checklistRouteOf, radarRouteOf } from './routes';

export const WATCH_MS = 30 * MINUTE_MS;
/** The system's copy of the result waits this long for the app's own, better informed one. */
export const BACKUP_DELAY_MS = 5 * SECOND_MS;
const CHECKPOINT_EVERY_MS = 5 * SECOND_MS;
/** Arrivals in a crowd wait their turn, so that the phone does not buzz without a break. */
const ALERTS_APART_MS = 10 * SECOND_MS;
const MAX_POSSIBLES = 5;

interface Owner {
  store: StoreApi<WatchState>;
  alerts: WatchAlerts;
  name(): string;
  checkpoint(): void;
  cancel(): void;
  expire(lateMs: number): void;
}

/** Everything that one watch holds while it runs. */
export interface WatchRun {
  /** Brings the store up to date, and ends the watch if its time is up. */
  tick(): void;
  stopListening(): void;
  /** Lets the phone sleep. */
  release: Cancel;
}

export function startWatchRun(core: Core, begun: WatchJob, listener: WatchListener, owner: Owner): WatchRun {
  const { clock, phone, access, keepAlive } = core;
  const { store, alerts } = owner;
  const endsAt = clock.now() + begun.expiresAt - clock.wall();
  const announced = new Set<string>();
  let announcedAt = -Infinity;
  let listenedMs = 0;
  let hasMissedAny = begun.listenedMs > 0;
  let scheduled = '';

  function announcePossibles(job: WatchJob, now: number): void {
    const fresh = [...listener.possibles(now)].filter(([originId]) => !announced.has(originId));
    const [[, likeliest] = []] = fresh;
    if (!likeliest || now - announcedAt < ALERTS_APART_MS) return;
    announcedAt = now;
    fresh.forEach(([originId]) => announced.add(originId));
    const heard = fresh.map(([, device]) => ({ device: fingerprintOf(device), name: shortNameOf(device) }));
    store.setState(({ possibles }) => ({
      job: { ...job, lookAlikeCount: job.lookAlikeCount + fresh.length },
      possibles: [...heard, ...possibles].slice(0, MAX_POSSIBLES),
    }));
    const route = radarRouteOf(job, likeliest.deviceId);
    phone.vibrator.buzz('question');
    void alerts.possible.show({ ...possibleAlert(owner.name(), job, shortNameOf(likeliest)), route });
  }

  /** Renewed whenever its words would change, and once notifications are allowed. */
  function keepBackupTrue(): void {
    const { job, reach, outage } = store.getState();
    if (!job) return;
    hasMissedAny ||= outage !== null && outage !== 'starting' && outage !== 'throttled';
    const result = unattendedResult(owner.name(), job, reach, hasMissedAny);
    const wanted = JSON.stringify([result, access.mayNotify()]);
    if (wanted === scheduled) return;
    scheduled = wanted;
    alerts.result.schedule({ ...result, route: checklistRouteOf(job) }, endsAt + BACKUP_DELAY_MS);
  }

  function tick(): void {
    const before = store.getState().job;
    if (before?.state !== 'running') return;
    const now = clock.now();
    const lateMs = Math.max(0, now - endsAt);
    listenedMs = Math.max(listenedMs, listener.claim.listenedMs() - lateMs);
    // Its dates move with the phone's clock, so that a relaunch finds the right time left.
    const expiresAt = endsAt + clock.wall() - now;
    const times = { startedAt: expiresAt - WATCH_MS, expiresAt, listenedMs: begun.listenedMs + listenedMs };
    const job = { ...before, ...times };
    const [outage, reach] = [listener.claim.outage(), listener.reach()];
    const possibles = store
      .getState()
      .possibles.filter(({ device }) => !listener.isRuledOut(device.deviceId));
    store.setState({ job, outage, reach, possibles, remainingMs: Math.max(0, endsAt - now) });
    if (now >= endsAt) return owner.expire(lateMs);
    announcePossibles(job, now);
    keepBackupTrue();
    keepAlive.refresh();
  }

  const held = [
    clock.every(SECOND_MS, tick),
    clock.every(CHECKPOINT_EVERY_MS, owner.checkpoint),
    phone.screen.onChange(tick),
    access.onChange(tick),
    listener.stop,
  ];

  return {
    tick,
    stopListening: () => held.forEach((cancel) => cancel()),
    release: keepAlive.hold({
      title: () => `Listening for ${owner.name()}`,
      status: () => watchStatus(store.getState()),
      route: ROUTES.watch,
      endsAt,
      showCountdown: true,
      stop: owner.cancel,
      stopLabel: 'Stop listening',
      guardsScreen: () => store.getState().job?.state === 'running' && store.getState().reach !== 'full',
    }),
  };
}
