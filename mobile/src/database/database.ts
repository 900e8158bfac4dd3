export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** The device's one database. A write is a fixed list of statements, so it can cross between tabs. */
export interface Database {
  read<Row>(statement: Statement): Promise<Row[]>;
  /** Runs the statements as one transaction. */
  write(statements: Statement[]): Promise<void>;
}

/** The part of an expo-sqlite database that is used. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export async function transaction(connection: Connection, work: () => Promise<void>) {
  await connection.execAsync('BEGIN');
  try {
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and saying so would hide the real error.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

const ignore = () => undefined;

/**
 * Gives each write the connection to itself, since expo-sqlite lets overlapping transactions mix.
 * The reads between two writes run side by side, as each takes several trips to SQLite's thread.
 */
export function queued(connection: Connection): Database {
  let writesEnded = Promise.resolve();
  let allEnded = Promise.resolve();

  return {
    read<Row>({ sql, params = [] }: Statement) {
      const rows = writesEnded.then(() => connection.getAllAsync<Row>(sql, params));
      allEnded = Promise.allSettled([allEnded, rows]).then(ignore);
      return rows;
    },
    write(statements) {
      const written = allEnded.then(() =>
        transaction(connection, async () => {
          for (const { sql, params = [] } of statements) await connection.runAsync(sql, params);
        }),
      );
      writesEnded = allEnded = written.catch(ignore);
      return written;
    },
  };
}
