import type { TrackerSighting } from '@/types/records';

import { type Database, type RowOf, upsert } from './database';

export async function listTrackerSightings(db: Database): Promise<TrackerSighting[]> {
  const rows = await db.read<RowOf<TrackerSighting>>('SELECT * FROM tracker_sightings');
  return rows.map((row) => ({ ...row, canSound: row.canSound === 1, ignored: row.ignored === 1 }));
}

export function putTrackerSightings(db: Database, sightings: TrackerSighting[]): Promise<void> {
  return db.write(sightings.map((sighting) => upsert('tracker_sightings', 'deviceId', { ...sighting })));
}

export function deleteTrackerSighting(db: Database, deviceId: string): Promise<void> {
  return db.write([['DELETE FROM tracker_sightings WHERE deviceId = ?', deviceId]]);
}
