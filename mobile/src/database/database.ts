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

/** Puts one queue before a connection, since expo-sqlite lets overlapping transactions mix. */
export function queued(connection: Connection): Database {
  let last: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(job: () => Promise<Result>) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };

  return {
    read: <Row>({ sql, params = [] }: Statement) =>
      inTurn(() => connection.getAllAsync<Row>(sql, params)),
    write: (statements) =>
      inTurn(() =>
        transaction(connection, async () => {
          for (const { sql, params = [] } of statements) await connection.runAsync(sql, params);
        }),
      ),
  };
}
