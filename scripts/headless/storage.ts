import type { Database } from 'sql.js';

import type { Storage } from '@/types/storage';

import { asSqlFile } from './sqlite';

/** What outlasts one launch of the app. */
export interface Disk {
  sql: Database;
  keyValue: Map<string, string>;
  lastId: number;
}

export const diskOf = (sql: Database, isOnboarded: boolean): Disk => ({
  sql,
  keyValue: new Map(isOnboarded ? [['settings', '{"onboarded":true}']] : []),
  lastId: 0,
});

/** `guard` runs before each statement and each change of a setting, and may throw or never settle. */
export function storageOn(disk: Disk, guard?: (isWrite: boolean) => unknown): Storage {
  const { sql, keyValue } = disk;
  return {
    openSqlFile: async () => asSqlFile(sql, (text) => guard?.(/^\s*(INSERT|UPDATE|DELETE)/.test(text))),
    keyValue: {
      getItem: async (key) => keyValue.get(key) ?? null,
      async setItem(key, value) {
        await guard?.(true);
        keyValue.set(key, value);
      },
      async removeItem(key) {
        await guard?.(true);
        keyValue.delete(key);
      },
    },
    newId: () => `id-${++disk.lastId}`,
  };
}
