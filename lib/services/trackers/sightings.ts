import { deleteTrackerSighting, listTrackerSightings, putTrackerSightings } from '@/lib/db/trackerSightings';
import type { Tracker } from '@/lib/protocols/trackers';
import type { TrackerSighting } from '@/types/records';

import type { Core } from '../core';

/** The stored record of each tag. A record never expires: its dates are what the user would show the police. */
export interface Sightings {
  load(): Promise<void>;
  /** Changes the record in memory only, until the next `save`. */
  record(deviceId: string, tracker: Tracker, isFirstInScan: boolean): void;
  /** A failure is shown, and the next call tries again. */
  save(): Promise<void>;
  setIgnored(deviceId: string, ignored: boolean): Promise<void>;
  /** Rejects, keeping the record, if it could not be deleted. */
  remove(deviceId: string): Promise<void>;
  /** Empties the memory, but not the database. */
  forget(): void;
}

export function createSightings(
  { clock, db, problems }: Core,
  onChange: (sightings: TrackerSighting[]) => void,
): Sightings {
  let byId = new Map<string, TrackerSighting>();
  const unsavedIds = new Set<string>();
  const publish = (): void => onChange([...byId.values()]);

  function put(sighting: TrackerSighting): void {
    byId.set(sighting.deviceId, sighting);
    unsavedIds.add(sighting.deviceId);
  }

  function replaceAll(sightings: TrackerSighting[]): void {
    byId = new Map(sightings.map((sighting) => [sighting.deviceId, sighting]));
    unsavedIds.clear();
    publish();
  }

  async function save(): Promise<void> {
    const changed = [...unsavedIds].flatMap((id) => byId.get(id) ?? []);
    unsavedIds.clear();
    if (changed.length === 0) return;
    publish();
    const isSaved = await problems.attempt(
      'The tracker list was not saved.',
      putTrackerSightings(db, changed),
    );
    if (!isSaved) changed.forEach(({ deviceId }) => unsavedIds.add(deviceId));
  }

  return {
    load: async () => replaceAll(await listTrackerSightings(db)),
    record(deviceId, { type, label, canSound }, isFirstInScan) {
      const lastSeen = clock.wall();
      const before = byId.get(deviceId);
      const count = before ? before.count + Number(isFirstInScan) : 1;
      put({
        firstSeen: lastSeen,
        ignored: false,
        ...before,
        deviceId,
        type,
        label,
        canSound,
        lastSeen,
        count,
      });
    },
    save,
    setIgnored(deviceId, ignored) {
      const sighting = byId.get(deviceId);
      if (sighting) put({ ...sighting, ignored });
      return save();
    },
    async remove(deviceId) {
      const sighting = byId.get(deviceId);
      if (!sighting) return;
      // Out of memory first, so that a running scan cannot write the old record back after the deletion.
      byId.delete(deviceId);
      try {
        await deleteTrackerSighting(db, deviceId);
      } catch (error) {
        put(sighting);
        throw error;
      }
      publish();
    },
    forget: () => replaceAll([]),
  };
}
