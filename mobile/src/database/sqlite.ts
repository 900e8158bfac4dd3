import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from './database';
import { prepare } from './migrations';

export const openSqlite = async (): Promise<Database> =>
  prepare(await openDatabaseAsync('sternlight.db'));
