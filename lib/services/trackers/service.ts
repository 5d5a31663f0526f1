import type { StoreApi } from 'zustand/vanilla';

import { listTrackerSightings, putTrackerSightings } from '@/lib/db/trackerSightings';
import { type TrackersState, createTrackersStore } from '@/lib/stores/trackers';
import type { Cancel } from '@/types/common';
import type { NearbyDevice } from '@/types/listening';
import type { Fingerprint, TrackerSighting } from '@/types/records';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { Core } from '../core';
import { withHearing } from './sightings';
import { playTrackerSound } from './sound';

export const TRACKER_SCAN_MS = MINUTE_MS;
/** A scan that cannot listen for this long gives up, instead of starting up at some later, unrelated time. */
const GIVE_UP_AFTER_MS = 5 * MINUTE_MS;

export interface TrackersService {
  store: StoreApi<TrackersState>;
  /** Listens for a full minute: time in which the phone cannot listen does not count. */
  startScan(): void;
  stopScan(): void;
  setIgnored(deviceId: string, ignored: boolean): Promise<void>;
  playSound(deviceId: string): Promise<void>;
  /** What the Radar needs to look for a tag. */
  fingerprintOf(sighting: TrackerSighting): Fingerprint;
  reload(): Promise<void>;
}

export function createTrackersService(core: Core): TrackersService {
  const { clock, db, nearby, phone, problems, scans } = core;
  const store = createTrackersStore();
  let sightings = new Map<string, TrackerSighting>();
  const unstored = new Set<string>();
  let endScan: Cancel | null = null;
  let scanStartedAt = Infinity;

  /** The tags of the latest scan tie, so that they do not swap places with every packet. */
  const recency = ({ lastSeen }: TrackerSighting): number => Math.min(lastSeen, scanStartedAt);
  const sorted = (): TrackerSighting[] => [...sightings.values()].sort((a, b) => recency(b) - recency(a));

  async function storeChanges(): Promise<void> {
    if (unstored.size === 0) return;
    const ids = [...unstored];
    unstored.clear();
    store.setState({ sightings: sorted() });
    const changed = ids.flatMap((id) => sightings.get(id) ?? []);
    const isStored = await problems.attempt(
      'The tracker list was not saved.',
      putTrackerSightings(db, changed),
    );
    if (!isStored) ids.forEach((id) => unstored.add(id));
  }

  function startScan(): void {
    if (endScan) return;
    const heardIds = new Set<string>();
    scanStartedAt = clock.now();
    let countedTo = scanStartedAt;

    function onDevice({ deviceId, tracker, lastSeenAt: at }: NearbyDevice): void {
      if (!tracker) return;
      const hearing = { deviceId, tracker, at, isFirstInScan: !heardIds.has(deviceId) };
      sightings.set(deviceId, withHearing(sightings.get(deviceId), hearing));
      heardIds.add(deviceId);
      unstored.add(deviceId);
    }
    const claim = scans.claim({ kind: 'stream', filters: [] }, onDevice);

    function publish(running: boolean): number {
      const now = clock.now();
      const before = store.getState().scan;
      const addedMs = before?.deafness ? 0 : Math.min(now - countedTo, 2 * SECOND_MS);
      const listenedMs = Math.min(TRACKER_SCAN_MS, (before?.listenedMs ?? 0) + addedMs);
      countedTo = now;
      void storeChanges();
      store.setState({ scan: { running, listenedMs, deafness: claim.deafness(), heardIds: [...heardIds] } });
      return listenedMs;
    }

    function tick(): void {
      if (publish(true) === TRACKER_SCAN_MS || clock.now() - scanStartedAt > GIVE_UP_AFTER_MS) endScan?.();
    }

    const held = [clock.every(SECOND_MS, tick), phone.screen.onChange(tick), claim.release];
    endScan = () => {
      endScan = null;
      publish(false);
      held.forEach((cancel) => cancel());
    };
    store.setState({ scan: null });
    tick();
  }

  return {
    store,
    startScan,
    stopScan: () => endScan?.(),
    setIgnored(deviceId, ignored) {
      const sighting = sightings.get(deviceId);
      if (sighting) sightings.set(deviceId, { ...sighting, ignored });
      unstored.add(deviceId);
      return storeChanges();
    },
    playSound: (deviceId) => playTrackerSound(core, deviceId),
    fingerprintOf: ({ deviceId, canSound }) =>
      nearby.get(deviceId) ?? {
        deviceId,
        advertisedName: null,
        manufacturerId: null,
        serviceUuids: [],
        serviceDataUuids: [],
        connectable: canSound,
      },
    async reload() {
      unstored.clear();
      sightings = new Map((await listTrackerSightings(db)).map((sighting) => [sighting.deviceId, sighting]));
      store.setState({ sightings: sorted(), scan: null });
    },
  };
}
