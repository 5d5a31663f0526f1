export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlFile {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Storage {
  openSqlFile(): Promise<SqlFile>;
  keyValue: KeyValueStore;
  newId(): string;
}
