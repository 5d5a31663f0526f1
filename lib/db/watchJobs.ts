import type { WatchJob } from '@/types/records';

import { type Database, type RowOf, upsert } from './database';

/** A running job takes the place of every other, so that only one ever runs or waits to be seen. */
export function putWatchJob(db: Database, job: WatchJob): Promise<void> {
  return db.write([
    [
      `UPDATE watch_jobs SET dismissed = 1, state = CASE state WHEN 'running' THEN 'cancelled' ELSE state END
       WHERE NOT dismissed AND id != ? AND ? = 'running'`,
      job.id,
      job.state,
    ],
    upsert('watch_jobs', 'id', { ...job, wanted: JSON.stringify(job.wanted) }),
  ]);
}

/** The job that is running, or whose result has not been seen. */
export async function currentWatchJob(db: Database): Promise<WatchJob | null> {
  const [row] = await db.read<Omit<RowOf<WatchJob>, 'wanted'> & { wanted: string }>(
    'SELECT * FROM watch_jobs WHERE NOT dismissed ORDER BY rowid DESC LIMIT 1',
  );
  return row ? { ...row, wanted: JSON.parse(row.wanted) as WatchJob['wanted'], dismissed: false } : null;
}
