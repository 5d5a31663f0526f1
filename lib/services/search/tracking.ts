import { filtersFor } from '@/lib/ble/fingerprint';
import type { ScanNeed } from '@/lib/ble/scanPolicy';
import { LOST_AFTER_MS, isUsableRssi } from '@/lib/radar/formulas';
import { createRadar } from '@/lib/radar/radar';
import type { SearchSignal } from '@/lib/stores/search';
import type { NearbyDevice } from '@/types/listening';
import type { Fingerprint } from '@/types/records';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';
import type { Matcher } from './matcher';
import { createPoller } from './polling';
import { explainSilence, hasFaded } from './silence';

/** Early enough that, when the silence has to be explained, other devices have had time to be heard. */
const LOOK_AROUND_AFTER_MS = 5 * SECOND_MS;
/** The signal is asked for several times a second, so a gap this long means that the app was not running. */
const FROZEN_AFTER_MS = 3 * SECOND_MS;

/** Listens for one target, through its adverts or over a connection, and says what is heard. */
export interface Tracking {
  signal(now: number): SearchSignal;
  /** Adjusts the scan and the connection to how things stand. Called as time passes. */
  steer(now: number): void;
  /** Reads the signal over a connection meanwhile, since a connected device often stops advertising. */
  setConnected(connected: boolean): void;
  stop(): void;
}

interface Listener {
  onReading(): void;
  /** The readings now come from another device or route, and do not compare with earlier ones. */
  onNewSource(): void;
}

export function startTracking(
  core: Core,
  target: Fingerprint,
  matcher: Matcher,
  listener: Listener,
): Tracking {
  const { clock, scans, access, nearby } = core;
  const need: ScanNeed = { kind: 'stream', filters: filtersFor(target) };
  let radar = createRadar();
  let source: { deviceId: string; via: 'adverts' | 'connection' } | null = null;
  let last: { at: number; rssi: number } | null = null;
  let listeningSince = clock.now();
  /** When the phone was last known to be listening; null while it is not. */
  let listeningAt: number | null = null;
  let otherHeardAt: number | null = null;
  const hadCompany = nearby.all(clock.now()).some(({ deviceId }) => deviceId !== target.deviceId);
  let isLookingAround = false;
  let mustConnect = false;

  const address = (): string => matcher.followedId() ?? target.deviceId;

  const quietMs = (now: number): number => now - Math.max(last?.at ?? 0, listeningSince);

  function take(via: 'adverts' | 'connection', at: number, rssi: number): void {
    if (source?.deviceId !== address() || source.via !== via) {
      source = { deviceId: address(), via };
      radar = createRadar();
      listener.onNewSource();
    }
    radar.hear(at, rssi);
    listener.onReading();
  }

  function onDevice(device: NearbyDevice): void {
    if (!matcher.hear(device)) {
      otherHeardAt = device.lastSeenAt;
      return;
    }
    if (!poller.isConnected(address())) take('adverts', device.lastSeenAt, device.rssi);
  }

  const poller = createPoller(core, (deviceId, rssi) => {
    if (deviceId === address() && isUsableRssi(rssi)) take('connection', clock.now(), rssi);
  });
  const claim = scans.claim(need, onDevice);

  function signal(now: number): SearchSignal {
    if (source && source.deviceId !== address()) {
      source = last = null;
      radar = createRadar();
      listeningSince = now;
      listener.onNewSource();
    }
    const reason = poller.isConnected(address()) ? null : claim.deafness();
    if (listeningAt === null || now - listeningAt > FROZEN_AFTER_MS) listeningSince = now;
    listeningAt = reason ? null : now;
    if (reason) {
      radar = createRadar();
      return { state: 'deaf', reason };
    }
    const reading = radar.read(now);
    if (reading.state === 'live') {
      last = { at: reading.lastHeardAt, rssi: reading.smoothed };
      return reading;
    }
    if (now - listeningSince <= LOST_AFTER_MS) return { state: 'waiting' };
    const wideSince = claim.wideSince();
    const cause = explainSilence({
      lastRssi: last?.rssi ?? null,
      wideForMs: wideSince === null ? 0 : now - wideSince,
      othersHeardLately: otherHeardAt !== null && now - otherHeardAt < LOST_AFTER_MS,
      othersHeardEver: hadCompany || otherHeardAt !== null,
    });
    return { state: 'silent', cause, lastHeardAt: last?.at ?? null };
  }

  /** Adverts are preferred: a connection can silence the device and take its only slot. */
  function wantsConnection(now: number): boolean {
    if (access.blocker() || !(target.connectable || mustConnect)) return false;
    if (mustConnect || poller.isConnected(address()) || claim.deafness() === 'paused') return true;
    // A watch or earbuds that are connected to this phone do not advertise, but they do answer.
    return quietMs(now) > LOST_AFTER_MS && !(last && hasFaded(last.rssi));
  }

  function steer(now: number): void {
    poller.aimAt(wantsConnection(now) ? address() : null);
    const isQuiet = quietMs(now) > LOOK_AROUND_AFTER_MS;
    if (isQuiet === isLookingAround) return;
    isLookingAround = isQuiet;
    claim.update({ ...need, lookAround: isQuiet });
  }

  return {
    signal,
    steer,
    setConnected(connected) {
      mustConnect = connected;
      steer(clock.now());
    },
    stop() {
      poller.aimAt(null);
      claim.release();
    },
  };
}
