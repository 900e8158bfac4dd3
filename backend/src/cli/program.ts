import { createRequire } from 'node:module';
import { Command } from 'commander';
import { addCheckImport } from './check-import.ts';

const { version } = createRequire(import.meta.url)('../../../package.json') as { version: string };

const SETTINGS_HELP = `
Settings are environment variables, all optional:
  PORT, HOST            where to listen (3000, 127.0.0.1)
  PUBLIC_URL            where people open the web app
  DATA_DIR              holds the files and the embedded database (./data)
  DATABASE_URL          a PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM   how mail is sent
  TRUST_PROXY           the number of proxies in front, or their addresses
  BACKUP_DIR            where an embedded server puts nightly backups (DATA_DIR/backups)
  BACKUP_KEEP           how many of them it keeps (14)
  LOG_LEVEL             silent, error, warn, info or debug (info)`;

/** Each command loads its code when it runs, so that help does not wait for the whole server. */
export const program = new Command('sternlight')
  .description('With no command, starts the Sternlight server and its web app.')
  .version(version)
  .helpCommand(true)
  .showHelpAfterError('Run "sternlight --help" for the commands.')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => (await import('./serve.ts')).serve());

program
  .command('backup')
  .description('copy the database and files into a folder; the server may be running')
  .argument('[folder]', 'a new or empty folder (default: one here, named after the time)')
  .action(async (folder?: string) => (await import('./backup.ts')).runBackup(folder));

program
  .command('restore')
  .description('put a backup into the embedded database or DATABASE_URL; stop the server first')
  .argument('<folder>', 'the backup')
  .option('--replace', 'set aside the data that is there now')
  .action(async (folder: string, options: { replace?: boolean }) =>
    (await import('./restore.ts')).runRestore(folder, options),
  );

addCheckImport(program);
