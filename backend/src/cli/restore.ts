import { resolve } from 'node:path';
import { format } from 'date-fns/format';
import { restore } from '../backup/restore.ts';
import { readSettings } from '../core/settings.ts';

const NEXT_STEPS = `
Start the server. Then:
- Recheck Members first. Roles, passwords and deactivations are as they were in the backup, so
  someone dismissed since can sign in again. Invites that were open have to be sent again.
- Everyone has been signed out. Their devices keep their work, and send what is newer than the
  backup when they sign in.`;

export async function runRestore(folder: string, options: { replace?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  const { madeAt, missingFiles, keptIn } = await restore(settings, resolve(folder), options).catch(
    (error: unknown) => {
      console.error('Nothing was restored.');
      throw error;
    },
  );
  console.log(`Restored the backup of ${format(madeAt, 'd MMM yyyy, HH:mm O')}.`);
  if (missingFiles.length > 0) console.log(`Files that it lacked: ${missingFiles.length}.`);
  if (keptIn) console.log(`The database that was here is kept in ${keptIn}, for you to delete.`);
  console.log(NEXT_STEPS);
}
