import type { SqlFile, SqlValue } from '@/types/storage';
import { type Queue, createQueue } from '@/utils/queue';

import { inPlainWords } from './failures';
import { MIGRATIONS } from './migrations';

const MAX_FREE_SHARE = 0.5;

export type Statement = [sql: string, ...params: SqlValue[]];

/** A record as SQLite returns it: booleans as 0 or 1, lists as JSON. */
export type RowOf<T> = {
  [K in keyof T]: T[K] extends boolean ? number : T[K] extends unknown[] ? string : T[K];
};

/**
 * Calls run in the order that they were made, so a transaction never takes in another's statements. They reject in
 * plain words.
 */
export interface Database {
  read<Row>(...statement: Statement): Promise<Row[]>;
  /** All of the statements, or none. */
  write(statements: Statement[]): Promise<void>;
  /** Overwrites them too, so that no old row can be read from the file. */
  deleteAllRows(): Promise<void>;
  /** Rebuilds the file if most of it is unused, which gives that space back to the phone. */
  compact(): Promise<void>;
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

/**
 * Not expo-sqlite's `withTransactionAsync`. On a full disk SQLite may roll back by itself, and that function then
 * reports its own failed ROLLBACK in place of the cause.
 */
async function inTransaction(file: SqlFile, work: () => Promise<void>): Promise<void> {
  try {
    await file.execAsync('BEGIN');
    await work();
    await file.execAsync('COMMIT');
  } catch (error) {
    await file.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function readPragma(file: SqlFile, name: string): Promise<number> {
  const [row] = await file.getAllAsync<Record<string, number>>(`PRAGMA ${name}`, []);
  return row?.[name] ?? 0;
}

async function migrate(file: SqlFile): Promise<void> {
  const version = await inPlainWords(async () => {
    await file.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return readPragma(file, 'user_version');
  });
  if (version > MIGRATIONS.length) {
    throw new Error('It was saved by a newer version of the app. Update the app to open it.');
  }
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inPlainWords(() =>
      inTransaction(file, () => file.execAsync(`${step}; PRAGMA user_version = ${index + 1}`)),
    );
  }
}

/** Rejects if the file cannot be read or migrated, and then leaves it as it was. */
export async function openDatabase(file: SqlFile): Promise<Database> {
  try {
    await migrate(file);
  } catch (error) {
    await inPlainWords(() => file.closeAsync());
    throw error;
  }

  const queue = createQueue();
  const inTurn: Queue = (task) => queue(() => inPlainWords(task));
  const transact = (statements: Statement[]): Promise<void> =>
    inTransaction(file, async () => {
      for (const [sql, ...params] of statements) await file.runAsync(sql, params);
    });

  return {
    read: (sql, ...params) => inTurn(() => file.getAllAsync(sql, params)),
    write: (statements) => inTurn(() => transact(statements)),
    deleteAllRows: () =>
      inTurn(async () => {
        const tables = await file.getAllAsync<{ name: string }>(
          "SELECT name FROM sqlite_master WHERE type = 'table'",
          [],
        );
        await transact(tables.map(({ name }) => [`DELETE FROM ${name}`]));
      }),
    compact: () =>
      inTurn(async () => {
        const freeShare = (await readPragma(file, 'freelist_count')) / (await readPragma(file, 'page_count'));
        if (freeShare > MAX_FREE_SHARE) await file.execAsync('VACUUM');
      }),
  };
}
