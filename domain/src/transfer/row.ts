import { formatDate, type CalendarDate } from '../rules/calendar.ts';
import { readDate } from './cells/dates.ts';
import { parseInterval, type Interval } from './cells/interval.ts';
import type { Named, NameKind } from './cells/names.ts';
import { readHours, readNumber, writeNumber } from './cells/numbers.ts';
import type { TwoWays } from './cells/twoWays.ts';
import type { Header } from './columns.ts';
import { columnLetters, type Cell, type Sheet } from './grid.ts';
import type { Interpreter } from './questions.ts';

export interface CellProblem {
  /** The key of its column. */
  column: string;
  /** `D9`. Null where the sheet has no such column. */
  cell: string | null;
  value: string;
  message: string;
}

/** What someone has typed over a row's cells, by the keys of their columns. */
export type Corrections = Partial<Record<string, string>>;

/** A sheet as it is to be read. */
export interface Page extends Sheet, Header {
  /** The machine that the sheet is named after, in a workbook with a sheet for each. */
  machine: string;
}

const NOTHING = /^([-–—]+|n\/?a|n\.a\.|none|nil|null|never|no expiry|unlimited)$/i;
const SPREADSHEET_ERROR = /^#(#+|N\/A|(REF|VALUE|NUM|NULL|DIV\/0|SPILL)!|NAME\?)$/;
/** What is left of letters that were once saved in one encoding and opened in another. */
const GARBLED = /\ufffd|(?!\s)\p{Cc}|[ÃÂÐÑ][\u00a1-\u00bf]|Ã\u00a0|â€/u;
const UNIT_IN_HEADING = /(?<![a-z])(hours|hrs|h|days|weeks|months|years|yrs)(?![a-z])/i;

const spaced = (text: string) => text.replace(/[\s\u200b]+/g, ' ').trim();

/** A value without stray spaces, and with full-width digits made plain. */
export const tidy = (cell: Cell): Cell =>
  typeof cell === 'number' ? cell : spaced(cell.normalize('NFKC'));

/** Reads one row's cells as values. Each gives undefined if it is empty, or notes its problem. */
export class RowReader {
  readonly problems: CellProblem[] = [];

  constructor(
    readonly id: string,
    readonly page: Page,
    /** As the spreadsheet numbers it. */
    readonly number: number,
    private readonly corrections: Corrections,
    private readonly interpreter: Interpreter,
  ) {}

  get cells(): Cell[] {
    return this.page.rows[this.number - 1] ?? [];
  }

  /** A cell as it was written, or corrected. */
  raw(column: string): Cell {
    return this.corrections[column]?.trim() ?? this.cells[this.page.places[column] ?? NaN] ?? '';
  }

  /** The same, with stray spaces and such words as "n/a" taken out. */
  plain(column: string): Cell {
    const cell = tidy(this.raw(column));
    return NOTHING.test(String(cell)) ? '' : cell;
  }

  problemAt(column: string, message: string): CellProblem {
    const place = this.page.places[column];
    const cell = place === undefined ? null : `${columnLetters(place)}${this.number}`;
    return { column, cell, value: String(this.raw(column)), message };
  }

  refuse(column: string, message: string): undefined {
    if (this.problems.some((problem) => problem.column === column)) return;
    this.problems.push(this.problemAt(column, message));
  }

  text(column: string): string | undefined {
    const text = String(this.raw(column));
    if (GARBLED.test(text)) return this.refuse(column, 'This text is garbled. Type it again.');
    if (SPREADSHEET_ERROR.test(text)) return this.refuse(column, 'This is a formula’s error.');
    return text || undefined;
  }

  line(column: string): string | undefined {
    return spaced(this.text(column) ?? '') || undefined;
  }

  flag(column: string): boolean | undefined {
    const text = String(this.plain(column));
    if (/^(y|yes|true|1|x|✓|✔|critical)$/i.test(text)) return true;
    if (/^(n|no|false|0)$/i.test(text)) return false;
    return text ? this.refuse(column, 'Write Yes or No.') : undefined;
  }

  count(column: string, read = readNumber): number | undefined {
    return this.settled('number', column, read, String, 'This is not a number.');
  }

  hours(column: string): number | undefined {
    return this.count(column, readHours);
  }

  date(column: string, latest?: CalendarDate): CalendarDate | undefined {
    const advice = 'This is not a date. Write one such as 14 Mar 2026.';
    const date = this.settled('date', column, readDate, formatDate, advice);
    const isAhead = date && latest && date > latest;
    return isAhead ? this.refuse(column, 'This cannot be dated in the future.') : date;
  }

  /** A bare number counts in `unit`, or else in the one that its heading names. */
  interval(column: string, unit?: string): Interval | undefined {
    const cell = this.plain(column);
    if (cell === '') return undefined;
    const text = typeof cell === 'number' ? writeNumber(cell) : cell;
    const heading = this.page.rows[this.page.headerRow]?.[this.page.places[column] ?? NaN];
    return (
      parseInterval(text) ??
      parseInterval(`${text} ${unit ?? UNIT_IN_HEADING.exec(String(heading))?.[0] ?? ''}`) ??
      this.refuse(column, 'This is not an interval. Write one such as 250 h or 6 months.')
    );
  }

  knows(kind: NameKind, text: string): boolean {
    return !!this.interpreter.match(kind, text);
  }

  name(kind: NameKind, column: string, text: string, others: readonly Named[] = []) {
    return (
      this.interpreter.name(kind, column, text, others) ??
      this.refuse(column, kind === 'engine' ? 'Say which engine this is.' : 'Say who this is.')
    );
  }

  private settled<Value>(
    kind: 'date' | 'number',
    column: string,
    read: (cell: Cell) => TwoWays<Value>,
    show: (value: Value) => string,
    advice: string,
  ): Value | undefined {
    const cell = this.plain(column);
    if (cell === '') return undefined;
    const [a, b] = read(cell);
    if (a === undefined || b === undefined || a === b) return a ?? b ?? this.refuse(column, advice);
    const about = { kind, column, text: String(cell) };
    const custom = this.interpreter.custom(about, read, () => [show(a), show(b)]);
    return [a, b][custom ?? NaN] ?? this.refuse(column, `This could be ${show(a)} or ${show(b)}.`);
  }
}
