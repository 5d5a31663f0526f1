import type { SqlFile, SqlValue } from '@/types/storage';
import { createQueue } from '@/utils/queue';

import { MIGRATIONS } from './migrations';

export type Statement = [sql: string, ...params: SqlValue[]];

/** A record as SQLite returns it: booleans as 0 or 1, lists as JSON. */
export type RowOf<T> = {
  [K in keyof T]: T[K] extends boolean ? number : T[K] extends unknown[] ? string : T[K];
};

/** Calls run in the order that they were made, so a transaction never takes in another's statements. */
export interface Database {
  read<Row>(...statement: Statement): Promise<Row[]>;
  /** All of the statements, or none. */
  write(statements: Statement[]): Promise<void>;
  /** Empties every table and rebuilds the file, so that no old row can be read from it. */
  wipe(): Promise<void>;
}

/** Inserts a row or updates it in place. Table and column names come from the code, values are bound. */
export function upsert(table: string, key: string, row: Record<string, SqlValue>): Statement {
  const columns = Object.keys(row);
  // Setting the key, even to itself, makes SQLite look through every row that refers to it.
  const updates = columns
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  return [
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`,
    ...Object.values(row),
  ];
}

async function migrate(file: SqlFile): Promise<void> {
  const [header] = await file.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('It was saved by a newer version of the app. Update the app to open it.');
  }
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await file.withTransactionAsync(() => file.execAsync(`${step}; PRAGMA user_version = ${index + 1}`));
  }
}

/** Rejects if the file cannot be read or migrated, and then leaves it as it was. */
export async function openDatabase(file: SqlFile): Promise<Database> {
  try {
    await file.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrate(file);
  } catch (error) {
    await file.closeAsync();
    throw error;
  }

  const inTurn = createQueue();
  const transact = (statements: Statement[]): Promise<void> =>
    file.withTransactionAsync(async () => {
      for (const [sql, ...params] of statements) await file.runAsync(sql, params);
    });

  return {
    read: (sql, ...params) => inTurn(() => file.getAllAsync(sql, params)),
    write: (statements) => inTurn(() => transact(statements)),
    wipe: () =>
      inTurn(async () => {
        const tables = await file.getAllAsync<{ name: string }>(
          "SELECT name FROM sqlite_master WHERE type = 'table'",
          [],
        );
        await transact(tables.map(({ name }) => [`DELETE FROM ${name}`]));
        await file.execAsync('VACUUM');
      }),
  };
}
