import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  columnLetters,
  IMPORT_LIMITS,
  missingColumns,
  previewOf,
  proposeLayouts,
  readSpreadsheet,
  registers,
  UnreadableFile,
  unusedColumns,
  type Layout,
  type Line,
  type Register,
  type RegisterKind,
  type Sheet,
} from '@sternlight/domain/transfer';
import { OperatorError } from '../core/operator-error.ts';

interface Options {
  engines?: string;
  dates?: 'day-first' | 'month-first';
  decimals?: 'point' | 'comma';
}

/** Which of a question's two options each choice stands for. */
const ANSWERS = { 'day-first': '0', 'month-first': '1', point: '0', comma: '1' };

/** The register of a vessel that has no records yet. */
function emptyRegister(kind: RegisterKind, { engines }: Options) {
  const names = engines?.split(',').map((name) => name.trim()) ?? [];
  return registers[kind]({
    source: { find: () => Promise.resolve([]) },
    vessel: { id: randomUUID(), engines: names.filter(Boolean), formerEngines: [] },
    people: [],
    now: () => new Date().toISOString(),
    today: new Date().toLocaleDateString('sv'),
  });
}

async function readSheets(file: string, { columns }: Register) {
  // One byte past the limit is enough to have the file refused.
  const stream = createReadStream(file, { end: IMPORT_LIMITS.megabytes * 2 ** 20 });
  const bytes = await buffer(stream).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${file}: ${error.message}`);
  });
  return readSpreadsheet(bytes, columns).catch((error: unknown) => {
    throw error instanceof UnreadableFile ? new OperatorError(error.message) : error;
  });
}

const describeSheet = (sheet: Sheet, layout: Layout) => ({
  name: sheet.name || undefined,
  included: layout.included,
  headerRow: layout.headerRow + 1,
  columns: Object.fromEntries(
    Object.entries(layout.places).map(([key, place = 0]) => [key, columnLetters(place)]),
  ),
  unusedColumns: unusedColumns(sheet, layout),
});

function describeLine({ row, outcome, fields, problems, notes }: Line) {
  const { vesselId, memberId, authorId, ...record } = fields;
  const holder = memberId ? row.line('memberId') : undefined;
  return {
    sheet: row.page.name || undefined,
    row: row.number,
    outcome,
    record: outcome === 'add' ? { holder, ...record } : undefined,
    problems,
    notes,
  };
}

export async function checkImport(kind: RegisterKind, file: string, options: Options) {
  const register = await emptyRegister(kind, options);
  const sheets = await readSheets(file, register);
  const layouts = proposeLayouts(register, sheets);
  const missing = layouts.flatMap((one) => (one.included ? missingColumns(register, one) : []));
  if (missing.length > 0) {
    const titles = missing.map(({ title }) => `“${title}”`).join(' or ');
    throw new OperatorError(`No column is headed ${titles}. Add or correct the header row.`);
  }

  const answers = Object.fromEntries(
    register.columns.map(({ key, isDate }) => {
      const choice = isDate ? options.dates : options.decimals;
      return [key, choice && ANSWERS[choice]];
    }),
  );
  const namesAsWritten = register.names.length === 0;
  const { counts, questions, lines } = previewOf(register, sheets, {
    layouts,
    answers,
    namesAsWritten,
  });
  const preview = {
    kind,
    counts,
    sheets: sheets.map((sheet, index) => layouts[index] && describeSheet(sheet, layouts[index])),
    questions: questions
      .filter(({ answer }) => answer === undefined)
      .map(({ id, options, ...about }) => ({ ...about, options: options.map(({ name }) => name) })),
    rows: lines.map(describeLine),
  };
  console.log(JSON.stringify(preview, null, 2));
}
