import { Argument, Option, type Command } from 'commander';
import type { checkImport } from './import-preview.ts';

export const addCheckImport = (program: Command) =>
  program
    .command('check-import')
    .description('print what importing a spreadsheet would give, as JSON, and store nothing')
    .addArgument(
      new Argument('<kind>', 'what the file lists').choices([
        'maintenance',
        'safety',
        'certificates',
        'readings',
      ]),
    )
    .argument('<file>', 'an XLSX or CSV file')
    .option('--engines <names>', 'match against these engines, with commas between them')
    .addOption(
      new Option('--dates <order>', 'how to read dates that the file leaves open').choices([
        'day-first',
        'month-first',
      ]),
    )
    .addOption(
      new Option('--decimals <mark>', 'how to read numbers that the file leaves open').choices([
        'point',
        'comma',
      ]),
    )
    .action(async (...given: Parameters<typeof checkImport>) =>
      (await import('./import-preview.ts')).checkImport(...given),
    );
