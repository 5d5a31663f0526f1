import type { WatchJob } from '@/types/records';

import { type Database, upsert } from './database';

/** Cancels any other running job, so that only one ever is. */
export function putWatchJob(db: Database, job: WatchJob): Promise<void> {
  return db.write([
    [
      "UPDATE watch_jobs SET state = 'cancelled' WHERE state = 'running' AND id != ? AND ? = 'running'",
      job.id,
      job.state,
    ],
    upsert('watch_jobs', 'id', { ...job }),
  ]);
}

export async function runningWatchJob(db: Database): Promise<WatchJob | null> {
  const [job] = await db.read<WatchJob>("SELECT * FROM watch_jobs WHERE state = 'running'");
  return job ?? null;
}
