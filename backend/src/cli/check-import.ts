import type { Command } from 'commander';

export const addCheckImport = (program: Command) =>
  program
    .command('check-import')
    .description('print what importing a spreadsheet would give, as JSON, and store nothing')
    .argument('<kind>')
    .argument('<file>');
