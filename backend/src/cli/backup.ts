import { resolve } from 'node:path';
import { format } from 'date-fns/format';
import { backUp } from '../backup/back-up.ts';
import { placesIn } from '../core/data-dir.ts';
import { OperatorError } from '../core/operator-error.ts';
import { readSettings } from '../core/settings.ts';

export async function runBackup(
  folder = `sternlight-backup-${format(new Date(), 'yyyy-MM-dd-HHmmss')}`,
): Promise<void> {
  const settings = readSettings(process.env);
  const { files, missingFiles } = await backUp(settings, resolve(folder));
  console.log(`Backed up the database and its files (${Object.keys(files).length}) to:`);
  console.log(resolve(folder));
  if (missingFiles.length === 0) return;
  throw new OperatorError(
    `The backup lacks files that are not in ${placesIn(settings.DATA_DIR).files} (${missingFiles.length}, listed in its manifest.json). Check DATA_DIR.`,
  );
}
