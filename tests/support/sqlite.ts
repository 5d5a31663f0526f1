// Stands in for expo-sqlite's database, over sql.js, so that tests run real SQL.
import initSqlJs from 'sql.js';

let engine;

export async function newSqlDatabase(bytes?) {
  engine ??= await initSqlJs();
  return new engine.Database(bytes);
}

/** `guard` runs before each statement, and may throw or never settle. */
export function asSqlFile(db, guard = (_sql) => {}) {
  const all = async (sql, params = []) => {
    await guard(sql);
    const statement = db.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  const execAsync = async (sql) => {
    await guard(sql);
    db.exec(sql);
  };
  return {
    execAsync,
    runAsync: all,
    getAllAsync: all,
    closeAsync: async () => {},
  };
}
