import { DataSource, MigrationExecutor } from 'typeorm';
import type { Settings } from '../core/settings.ts';
import { OperatorError } from '../core/operator-error.ts';
import * as entities from './entities/index.ts';
import * as migrations from './migrations/index.ts';

export interface Database {
  dataSource: DataSource;
  close(): Promise<void>;
}

/** All or nothing. A process that starts meanwhile waits for the lock, then finds nothing to do. */
const migrate = (dataSource: DataSource) =>
  dataSource.transaction(async (manager) => {
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('sternlight migrations'))`);
    await new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();
  });

/** Connects to `DATABASE_URL`, or else starts the embedded database, and brings it up to date. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  const embedded = DATABASE_URL
    ? undefined
    : await (await import('./embedded/embedded.ts')).startEmbedded(DATA_DIR);
  const dataSource = new DataSource({
    type: 'postgres',
    url: DATABASE_URL,
    extra: embedded?.pool ?? { connectionTimeoutMillis: 15_000, keepAlive: true },
    installExtensions: false,
    uuidExtension: 'pgcrypto',
    entities: Object.values(entities),
    migrations: Object.values(migrations),
  });

  async function close() {
    if (dataSource.isInitialized) await dataSource.destroy();
    await embedded?.stop();
  }

  try {
    await dataSource.initialize().catch((cause: NodeJS.ErrnoException) => {
      const setting = embedded ? 'DATA_DIR' : 'DATABASE_URL';
      const reason = cause.message || cause.code;
      throw new OperatorError(`The database in ${setting} cannot be opened: ${reason}`, { cause });
    });
    await migrate(dataSource);
    return { dataSource, close };
  } catch (error) {
    await close();
    throw error;
  }
}
