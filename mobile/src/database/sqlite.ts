import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Connection, Database, SqlValue } from './database';
import { prepare } from './migrations';

/** Keeps each statement compiled. Values are always bound, so the app has only so many statements. */
function reusingStatements(database: SQLiteDatabase): Connection {
  const compiled = new Map<string, SQLiteStatement[]>();

  async function run<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const idle = compiled.get(sql) ?? [];
    compiled.set(sql, idle);
    const statement = idle.pop() ?? (await database.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      idle.push(statement);
      return rows;
    } catch (error) {
      // SQLite reports a statement's failure once more as it is reset or finalized.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }
  return { execAsync: (sql) => database.execAsync(sql), runAsync: run, getAllAsync: run };
}

export async function openSqlite(): Promise<Database> {
  const database = await openDatabaseAsync('sternlight.db');
  if (Platform.OS === 'web') {
    // One tab owns the files, and opening, closing and deleting a journal each wait for the disk.
    await database.execAsync(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE; PRAGMA temp_store = MEMORY',
    );
  }
  return prepare(reusingStatements(database));
}
