import type { StoreApi } from 'zustand/vanilla';

import { ROUTES } from '@/lib/routes';
import type { ActiveSearch, Ringing, SearchSignal, SearchState } from '@/lib/stores/search';
import { headlineOf } from '@/lib/wording/signal';
import type { Cancel } from '@/types/common';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { Core } from '../core';
import { createAnnouncer } from './announcer';
import { type Feedback, createFeedback } from './feedback';
import { type Matcher, createMatcher } from './matcher';
import { CANNOT_RING, ring } from './ringer';
import { startTracking } from './tracking';

export const SEARCH_LIMIT_MS = 30 * MINUTE_MS;
export const TRAIL_SECONDS = 60;
const TICK_MS = 250;
const SHOW_RING_FAILURE_MS = 10 * SECOND_MS;
const CHECKPOINT_EVERY_MS = 10 * SECOND_MS;

/** Everything that one search holds while it runs. */
export interface Run {
  matcher: Matcher;
  feedback: Feedback;
  /** Brings the store up to date. */
  tick(): void;
  toggleRinging(): void;
  release(): void;
}

interface Owner {
  store: StoreApi<SearchState>;
  ruledOut: Set<string>;
  title: string;
  checkpoint(): void;
  stop(): void;
  timeOut(): void;
}

const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function startRun(core: Core, { target, startedAt }: ActiveSearch, owner: Owner): Run {
  const { clock, phone, keepAlive } = core;
  const { store } = owner;
  const endsAt = startedAt + SEARCH_LIMIT_MS;
  const matcher = createMatcher(target, owner.ruledOut);
  const feedback = createFeedback(core);
  const announce = createAnnouncer(phone.announce);
  const tracking = startTracking(core, target, matcher, {
    onReading: () => show(clock.now()),
    onNewSource: () => store.setState({ bestBar: null, trail: [] }),
  });
  let stopRinging: Cancel | null = null;
  let ringingChangedAt = 0;

  function show(now: number): SearchSignal {
    const signal = tracking.signal(now);
    const before = store.getState();
    feedback.follow(signal.state === 'live' ? signal : null);
    if (sameJson(signal, before.signal)) return signal;
    const bestBar = signal.state === 'live' ? Math.max(before.bestBar ?? 0, signal.bar) : before.bestBar;
    store.setState({ signal, bestBar });
    if ((signal.state === 'silent') !== (before.signal.state === 'silent')) owner.checkpoint();
    return signal;
  }

  function extendTrail(signal: SearchSignal, now: number): void {
    const before = store.getState();
    const seconds = Math.floor((now - before.now) / SECOND_MS);
    if (seconds < 1) return;
    const missed = Array<null>(Math.min(seconds - 1, TRAIL_SECONDS)).fill(null);
    const trail = [...before.trail, ...missed, signal.state === 'live' ? signal.smoothed : null];
    store.setState({ now: before.now + seconds * SECOND_MS, trail: trail.slice(-TRAIL_SECONDS) });
  }

  function tick(): void {
    const now = clock.now();
    if (now >= endsAt) return owner.timeOut();
    const match = matcher.review(now);
    if (!sameJson(match, store.getState().match)) store.setState({ match });
    const signal = show(now);
    tracking.steer(now);
    extendTrail(signal, now);
    announce(signal, now);
    if (store.getState().ringing.state === 'failed' && now - ringingChangedAt > SHOW_RING_FAILURE_MS) {
      showRinging({ state: 'idle' });
    }
    keepAlive.refresh();
  }

  function showRinging(ringing: Ringing): void {
    if (ringing.state === 'idle' || ringing.state === 'failed') stopRinging = null;
    ringingChangedAt = clock.now();
    tracking.setConnected(ringing.state === 'ringing');
    store.setState({ ringing });
  }

  function toggleRinging(): void {
    if (stopRinging) stopRinging();
    else if (target.connectable)
      stopRinging = ring(core, matcher.followedId() ?? target.deviceId, showRinging);
    else showRinging({ state: 'failed', problem: CANNOT_RING });
  }

  function status(): string {
    const { signal } = store.getState();
    return signal.state === 'live' ? 'Follow the beeps and vibration.' : `${headlineOf(signal)}.`;
  }

  phone.background.guardScreen(true);
  const held = [
    keepAlive.hold({
      title: `Searching for ${owner.title}`,
      status,
      route: ROUTES.radar,
      endsAt,
      showCountdown: false,
      stop: owner.stop,
    }),
    clock.every(TICK_MS, tick),
    clock.every(CHECKPOINT_EVERY_MS, owner.checkpoint),
    // An iPhone may be suspended before the next tick, so its connection is asked for as the screen locks.
    phone.screen.onChange(tick),
  ];

  return {
    matcher,
    feedback,
    tick,
    toggleRinging,
    release() {
      feedback.stop();
      stopRinging?.();
      tracking.stop();
      phone.background.guardScreen(false);
      held.forEach((cancel) => cancel());
    },
  };
}
