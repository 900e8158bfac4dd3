import { DataSource, MigrationExecutor, type EntityManager } from 'typeorm';
import { OperatorError } from '../core/operator-error.ts';
import type { Settings } from '../core/settings.ts';
import * as entities from './entities/index.ts';
import * as migrations from './migrations/index.ts';

export type Storage = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

export interface Database {
  dataSource: DataSource;
  close(): Promise<void>;
}

export const LINK_OPTIONS = { connectionTimeoutMillis: 15_000, keepAlive: true };
/** The `application_name` of the connection that a server keeps open for as long as it runs. */
export const RUNNING_SERVER = 'sternlight server';

/** Migrates inside `transaction`. A process that starts meanwhile waits, then finds nothing to do. */
export async function migratorIn(transaction: EntityManager): Promise<MigrationExecutor> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('sternlight migrations'))`);
  return new MigrationExecutor(transaction.dataSource, transaction.queryRunner);
}

/** Connects to `DATABASE_URL`, or else starts the embedded database. */
async function connect({ DATABASE_URL, DATA_DIR }: Storage): Promise<Database> {
  const embedded = DATABASE_URL
    ? undefined
    : await (await import('./embedded/embedded.ts')).startEmbedded(DATA_DIR);
  const dataSource = new DataSource({
    type: 'postgres',
    url: DATABASE_URL,
    // Statements that are given together leave together, and run in that order.
    extra: { pipeline: true, ...(embedded?.pool ?? LINK_OPTIONS) },
    installExtensions: false,
    uuidExtension: 'pgcrypto',
    entities: Object.values(entities),
    migrations: Object.values(migrations),
  });

  async function close() {
    if (dataSource.isInitialized) await dataSource.destroy();
    await embedded?.stop();
  }

  await dataSource.initialize().catch(async (cause: NodeJS.ErrnoException) => {
    await close();
    const setting = embedded ? 'DATA_DIR' : 'DATABASE_URL';
    const reason = cause.message || cause.code;
    throw new OperatorError(`The database in ${setting} cannot be opened: ${reason}`, { cause });
  });
  return { dataSource, close };
}

/** Opens the database and brings it up to date, all or nothing. */
export async function openDatabase(storage: Storage): Promise<Database> {
  const database = await connect(storage);
  try {
    await database.dataSource.transaction(async (transaction) =>
      (await migratorIn(transaction)).executePendingMigrations(),
    );
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the database as it is, with no migration, for one piece of work. */
export async function withDatabase<Result>(
  storage: Storage,
  work: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const database = await connect(storage);
  return work(database.dataSource).finally(() => database.close());
}
