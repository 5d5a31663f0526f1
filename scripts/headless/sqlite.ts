// Stands in for expo-sqlite's database, over sql.js, so that the app runs real SQL in Node.
import initSqlJs, { type Database } from 'sql.js';

import type { SqlFile, SqlValue } from '@/types/storage';

let engine: ReturnType<typeof initSqlJs> | undefined;

export async function newSqlDatabase(bytes?: Uint8Array): Promise<Database> {
  engine ??= initSqlJs();
  return new (await engine).Database(bytes);
}

/** `guard` runs before each statement, and may throw or never settle. */
export function asSqlFile(db: Database, guard?: (sql: string) => unknown): SqlFile {
  async function all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    await guard?.(sql);
    const statement = db.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }
  return {
    async execAsync(sql) {
      await guard?.(sql);
      db.exec(sql);
    },
    runAsync: all,
    getAllAsync: all,
    closeAsync: async () => undefined,
  };
}
