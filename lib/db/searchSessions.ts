import type { SearchSession } from '@/types/records';

import { type Database, type Statement, upsert } from './database';

/** How things last stood, from which a search that dies with the app is closed. */
interface Checkpoint {
  checkedAt: number;
  wasLost: boolean;
}

/** Links the session to whichever saved device has its address, and stamps that device if it was found. */
export function putSearchSession(
  db: Database,
  session: Omit<SearchSession, 'savedDeviceId'> & Checkpoint,
): Promise<void> {
  const { id, deviceId, endedAt, outcome } = session;
  const statements: Statement[] = [
    upsert('search_sessions', 'id', { ...session }),
    [
      'UPDATE search_sessions SET savedDeviceId = (SELECT id FROM saved_devices WHERE deviceId = ?) WHERE id = ?',
      deviceId,
      id,
    ],
  ];
  if (outcome === 'found') {
    statements.push(['UPDATE saved_devices SET lastFoundAt = ? WHERE deviceId = ?', endedAt, deviceId]);
  }
  return db.write(statements);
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
