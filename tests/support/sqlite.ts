export { asSqlFile, newSqlDatabase } from '@/scripts/headless/sqlite';
