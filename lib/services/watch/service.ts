import type { StoreApi } from 'zustand/vanilla';

import { runningWatchJob, putWatchJob } from '@/lib/db/watchJobs';
import { ROUTES } from '@/lib/routes';
import { NO_WATCH, type WatchState, createWatchStore } from '@/lib/stores/watch';
import { DEAFNESS } from '@/lib/wording/signal';
import { detectedResult, expiredResult, unattendedResult } from '@/lib/wording/watch';
import type { Cancel } from '@/types/common';
import type { SavedDevice, WatchJob } from '@/types/records';
import { createQueue } from '@/utils/queue';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { Core } from '../core';
import type { SavedDevicesService } from '../savedDevices';
import { type WatchListener, canWatchWithScreenOff, listenFor } from './listener';

const WATCH_MS = 30 * MINUTE_MS;
const NOTE_ID = 'watch';
const CHECKPOINT_EVERY_MS = 5 * SECOND_MS;
/** The system's copy of the result waits this long for the app's own, better informed one. */
const BACKUP_DELAY_MS = 5 * SECOND_MS;
/** On Android a tick this late means that the app was frozen. A suspended iPhone app is woken by a sighting. */
const FROZEN_AFTER_MS = 10 * SECOND_MS;

/** "Notify me when it shows up": one watch at a time. */
export interface WatchService {
  store: StoreApi<WatchState>;
  /** Replaces any running watch. */
  start(device: SavedDevice): void;
  cancel(): void;
  /** Takes a finished watch's result off the screen. */
  dismiss(): void;
  /** Rules out the look-alikes that ended the last watch, and watches again. */
  keepWatching(device: SavedDevice): void;
  worksWithScreenOff(device: SavedDevice): boolean;
  /** Takes up a watch that was running when the app last closed. */
  restore(): Promise<void>;
}

export function createWatchService(core: Core, saved: SavedDevicesService): WatchService {
  const { clock, db, phone, problems, keepAlive, access } = core;
  const { notifications } = phone;
  const store = createWatchStore();
  const inTurn = createQueue();
  let run: { device: SavedDevice; listener: WatchListener; countedTo: number; held: Cancel[] } | null = null;

  const put = (job: WatchJob): void =>
    void problems.attempt('The watch was not saved.', putWatchJob(db, job));

  function notify(work: () => Promise<void>): void {
    void problems.attempt('The watch’s notification failed.', inTurn(work));
  }

  function scheduleBackup(
    { id, nickname }: SavedDevice,
    { expiresAt }: WatchJob,
    isListening: boolean,
  ): void {
    const note = { id: NOTE_ID, ...unattendedResult(nickname, isListening), route: ROUTES.checklistFor(id) };
    if (!access.mayNotify()) return;
    notify(() => notifications.schedule(note, expiresAt - clock.now() + BACKUP_DELAY_MS));
  }

  /** Puts the result, if there is one, in the place of the scheduled note. */
  async function postResult(device: SavedDevice, job: WatchJob, isLookAlike: boolean): Promise<void> {
    await notifications.cancel(NOTE_ID);
    if (job.state === 'cancelled' || !access.mayNotify()) return;
    const result =
      job.state === 'detected'
        ? { ...detectedResult(device.nickname, isLookAlike), route: ROUTES.radarFor(device.id) }
        : { ...expiredResult(device.nickname, job), route: ROUTES.checklistFor(device.id) };
    await notifications.show({ id: NOTE_ID, ...result });
  }

  function finish(state: WatchJob['state'], lookAlikeIds: string[] = []): void {
    const running = store.getState().job;
    if (!run || !running) return;
    const { device, listener, held } = run;
    const job = { ...running, state };
    run = null;
    listener.stop();
    store.setState({ ...NO_WATCH, job, lookAlikeIds });
    if (saved.byId(device.id)) put(job);
    if (state === 'detected') phone.vibrator.buzz('alert');
    // The wake lock goes last, so that the phone cannot sleep before the result is out.
    const release = (): void => held.forEach((cancel) => cancel());
    notify(() => postResult(device, job, lookAlikeIds.length > 0).finally(release));
  }

  function tick(): void {
    const before = store.getState();
    if (!run || !before.job) return;
    const now = clock.now();
    const until = Math.min(now, before.job.expiresAt);
    const wasFrozen = phone.system.os === 'android' && now - run.countedTo > FROZEN_AFTER_MS;
    const listenedMs = before.deafness || wasFrozen ? 0 : Math.max(0, until - run.countedTo);
    const job = { ...before.job, listenedMs: before.job.listenedMs + listenedMs };
    const deafness = run.listener.deafness();
    run.countedTo = until;
    store.setState({ job, deafness, remainingMs: job.expiresAt - until });
    if (until === job.expiresAt) return finish('expired');
    if (deafness && deafness !== 'starting' && deafness !== before.deafness) {
      scheduleBackup(run.device, job, false);
    }
    keepAlive.refresh();
    run.listener.review(now);
  }

  function onSighting(lookAlikeIds: string[]): void {
    const { job } = store.getState();
    if (job && clock.now() >= job.expiresAt) tick();
    else finish('detected', lookAlikeIds);
  }

  function begin(device: SavedDevice, job: WatchJob): void {
    const listener = listenFor(core, device, saved.ruledOutFor(device.deviceId), onSighting);
    store.setState({ ...NO_WATCH, job });
    const status = (): string => {
      const { deafness } = store.getState();
      return deafness ? `${DEAFNESS[deafness].title}.` : 'You will be told when it is in range.';
    };
    const checkpoint = (): void => {
      const current = store.getState().job;
      if (current?.id === job.id) put(current);
    };
    const title = `Watching for ${device.nickname}`;
    const held = [
      keepAlive.hold({
        title,
        status,
        route: ROUTES.watch,
        endsAt: job.expiresAt,
        showCountdown: true,
        stop: cancel,
      }),
      clock.every(SECOND_MS, tick),
      clock.every(CHECKPOINT_EVERY_MS, checkpoint),
      phone.screen.onChange(tick),
      access.onChange(tick),
    ];
    run = { device, listener, countedTo: clock.now(), held };
    scheduleBackup(device, job, true);
    tick();
  }

  function start(device: SavedDevice): void {
    cancel();
    const startedAt = clock.now();
    const times = { startedAt, expiresAt: startedAt + WATCH_MS, listenedMs: 0 };
    const job: WatchJob = { id: core.newId(), savedDeviceId: device.id, state: 'running', ...times };
    put(job);
    begin(device, job);
  }

  function cancel(): void {
    finish('cancelled');
  }

  saved.store.subscribe(() => {
    if (run && !saved.byId(run.device.id)) cancel();
  });

  return {
    store,
    start,
    cancel,
    dismiss() {
      if (!run) store.setState(NO_WATCH);
    },
    keepWatching(device) {
      store.getState().lookAlikeIds.forEach((id) => saved.ruledOutFor(device.deviceId).add(id));
      start(device);
    },
    worksWithScreenOff: (device) =>
      canWatchWithScreenOff(phone, device) &&
      (phone.system.os === 'ios' || !keepAlive.store.getState().screenMustStayOn),
    async restore() {
      const job = await runningWatchJob(db);
      const device = job && saved.byId(job.savedDeviceId);
      if (!job || !device) return;
      const now = clock.now();
      if (now < job.expiresAt) {
        // If the clock was set back meanwhile, the watch still lasts no longer than its 30 minutes.
        const setBackMs = Math.max(0, job.startedAt + job.listenedMs - now);
        return begin(device, {
          ...job,
          startedAt: job.startedAt - setBackMs,
          expiresAt: job.expiresAt - setBackMs,
        });
      }
      const expired: WatchJob = { ...job, state: 'expired' };
      put(expired);
      store.setState({ job: expired });
      // On screen the app shows the result itself, and the scheduled note must not come late on top of it.
      notify(() =>
        phone.screen.isVisible() ? notifications.cancel(NOTE_ID) : postResult(device, expired, false),
      );
    },
  };
}
