import type { Sheet } from './grid.ts';
import { isAside, missingColumns, pageOf, type Layout } from './layout.ts';
import { Interpreter, type Answers, type Question } from './questions.ts';
import { reconcile } from './reconcile.ts';
import type { Line, Outcome, Register } from './register.ts';
import { RowReader, tidy, type Corrections } from './row.ts';

/** All that the person has decided about a file. */
export interface Choices {
  /** One for each sheet. */
  layouts: readonly Layout[];
  answers?: Answers;
  /** By the ids of their rows. Null leaves a row out. */
  corrections?: Partial<Record<string, Corrections | null>>;
  /** Takes engines and people as they are written, where there is no fleet to find them in. */
  namesAsWritten?: boolean;
}

export interface Preview {
  lines: Line[];
  questions: Question[];
  counts: Record<Outcome, number>;
}

function linesOf(row: RowReader, register: Register, typed?: Corrections | null): Line[] {
  const line = (more: Partial<Line>): Line => ({
    row,
    outcome: 'skip',
    fields: {},
    problems: [],
    notes: [],
    clears: false,
    ...more,
  });
  if (typed === null) return [line({ notes: ['You left this row out.'] })];
  if (!typed && isAside(row, register.columns)) {
    return [line({ notes: ['This looks like a heading or a footnote.'] })];
  }

  const { rows, headerRow } = row.page;
  if (!typed && row.cells.slice(rows[headerRow]?.length).join('') !== '') {
    const advice = 'This row has more cells than the header. Check that none has slipped sideways.';
    row.refuse(register.columns[0].key, advice);
  }
  const candidates = register.read(row);
  if (row.problems.length > 0) return [line({ outcome: 'problem', problems: row.problems })];
  if (candidates.length === 0) return [line({ notes: ['This row holds nothing to import.'] })];
  return candidates.map((candidate) => line({ candidate }));
}

/** What importing these sheets would do to the register. It stores nothing. */
export function previewOf(register: Register, sheets: readonly Sheet[], choices: Choices): Preview {
  const { layouts, answers = {}, corrections = {}, namesAsWritten } = choices;
  const pages = sheets.flatMap((sheet, index) => {
    const layout = layouts[index];
    const isRead = layout?.included && missingColumns(register, layout).length === 0;
    return isRead ? pageOf(sheet, layout, sheets.length) : [];
  });
  const interpreter = new Interpreter(answers, namesAsWritten ? null : register.names, (column) =>
    pages.flatMap(({ rows, headerRow, places }) =>
      rows.slice(headerRow + 1).map((row) => tidy(row[places[column] ?? NaN] ?? '')),
    ),
  );

  const lines = pages.flatMap((page) =>
    page.rows.flatMap((cells, index) => {
      if (index <= page.headerRow || cells.every((cell) => cell === '')) return [];
      const id = `${page.name}!${index + 1}`;
      const typed = corrections[id];
      return linesOf(new RowReader(id, page, index + 1, typed ?? {}, interpreter), register, typed);
    }),
  );
  reconcile(lines, register);

  const counts = { add: 0, update: 0, same: 0, skip: 0, problem: 0 };
  for (const { outcome } of lines) counts[outcome]++;
  return { lines, questions: [...interpreter.questions.values()], counts };
}
