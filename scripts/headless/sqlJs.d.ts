/** The part of sql.js that is used here. The package has no types of its own. */
declare module 'sql.js' {
  export interface Database {
    exec(sql: string): unknown;
    prepare(sql: string, params: unknown[]): { step(): boolean; getAsObject(): unknown; free(): void };
    close(): void;
  }
  export default function initSqlJs(): Promise<{ Database: new (bytes?: Uint8Array) => Database }>;
}
