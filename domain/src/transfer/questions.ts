import { NIL, v5 as uuidFrom } from 'uuid';
import { fold } from '../rules/text.ts';
import { nameMatcher, type Named, type NameKind } from './cells/names.ts';
import { customOf, type TwoWays } from './cells/twoWays.ts';
import type { Cell } from './grid.ts';

/** Something that the file leaves open, and that is asked once for all the rows it concerns. */
export interface Question {
  id: string;
  kind: NameKind | 'date' | 'number';
  /** The name, or the first of the values, that raised it. */
  text: string;
  /** The key of its column. */
  column: string;
  options: readonly Named[];
  answer: string | undefined;
}

/** The keys of the options chosen, by the ids of their questions. */
export type Answers = Partial<Record<string, string>>;

/** Settles what one file's names, dates and numbers mean, and collects what it must ask. */
export class Interpreter {
  readonly questions = new Map<string, Question>();
  private readonly customs = new Map<string, number | undefined>();
  private readonly matches = new Map<string, string | undefined>();
  private matcher?: ReturnType<typeof nameMatcher>;

  constructor(
    private readonly answers: Answers,
    /** With null there is nothing to match against, and names are taken as they are written. */
    private readonly names: readonly Named[] | null,
    private readonly cellsIn: (column: string) => Cell[],
  ) {}

  /** Which of its two meanings a value has: as the rest of its column shows, or as answered. */
  custom(
    about: Pick<Question, 'kind' | 'column' | 'text'>,
    read: (cell: Cell) => TwoWays<unknown>,
    meanings: () => string[],
  ): number | undefined {
    const { column } = about;
    if (!this.customs.has(column)) {
      const options = meanings().map((name, index) => ({ key: String(index), name }));
      const custom =
        customOf(this.cellsIn(column).map(read)) ?? this.ask({ ...about, id: column, options });
      this.customs.set(column, custom === undefined ? undefined : Number(custom));
    }
    return this.customs.get(column);
  }

  /** The key of the engine or person that a text names, or of one of the `others` if so answered. */
  name(kind: NameKind, column: string, text: string, others: readonly Named[]): string | undefined {
    if (!this.names) return kind === 'person' ? uuidFrom(fold(text), NIL) : text || undefined;
    const [id, options] = [`${kind}:${text.toLowerCase()}`, [...this.names, ...others]];
    return this.match(kind, text) ?? this.ask({ id, kind, column, text, options });
  }

  match(kind: NameKind, text: string): string | undefined {
    this.matcher ??= nameMatcher(kind, this.names ?? []);
    if (!this.matches.has(text)) this.matches.set(text, this.matcher(text)?.key);
    return this.matches.get(text);
  }

  private ask(question: Omit<Question, 'answer'>): string | undefined {
    const answer = question.options.find(({ key }) => key === this.answers[question.id])?.key;
    if (!this.questions.has(question.id)) this.questions.set(question.id, { ...question, answer });
    return answer;
  }
}
