import type { SearchSession } from '@/types/records';

import { type Database, type Statement, upsert } from './database';

/** How things last stood, from which a search that dies with the app is closed. */
interface Checkpoint {
  checkedAt: number;
  wasLost: boolean;
}

/** A device's last find is that of its searches, so a find that is taken back leaves no trace. */
export const stampLastFind = (savedDeviceId: string | null): Statement => [
  `UPDATE saved_devices SET lastFoundAt = (
     SELECT MAX(endedAt) FROM search_sessions WHERE savedDeviceId = saved_devices.id AND outcome = 'found'
   ) WHERE id = ?`,
  savedDeviceId,
];

export function putSearchSession(db: Database, session: SearchSession & Checkpoint): Promise<void> {
  return db.write([upsert('search_sessions', 'id', { ...session }), stampLastFind(session.savedDeviceId)]);
}

export async function hasUnfinishedSearch(db: Database): Promise<boolean> {
  return (await db.read("SELECT 1 FROM search_sessions WHERE outcome = 'active' LIMIT 1")).length > 0;
}

export function closeInterruptedSearches(db: Database): Promise<void> {
  return db.write([
    [
      `UPDATE search_sessions
       SET outcome = CASE WHEN wasLost THEN 'lost_signal' ELSE 'abandoned' END, endedAt = checkedAt
       WHERE outcome = 'active'`,
    ],
  ]);
}
