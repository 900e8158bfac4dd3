import { problemsOf } from '../records/problem.ts';
import { kindOf, type Fields } from '../records/registry.ts';
import { groupBy } from '../rules/collections.ts';
import {
  fault,
  skip,
  type Candidate,
  type Existing,
  type Line,
  type Register,
} from './register.ts';

type Described = Line & { candidate: Candidate };

const given = (values: Fields) => Object.keys(values).filter((name) => values[name] !== undefined);
const pick = (values: Fields, names: string[]): Fields =>
  Object.fromEntries(names.map((name) => [name, values[name]]));

/** Spreadsheets do not keep white space as it was, so that alone is no change. */
const comparable = (value: unknown) =>
  typeof value === 'string' ? value.replace(/\s+/g, ' ') : value;
const signature = (values: Fields, names: string[]) =>
  JSON.stringify(names.map((name) => comparable(values[name])));

/**
 * Gives each line the record that it names, and no record to two lines. The surest identities go
 * first, and among namesakes the lines that agree with a record in every value.
 */
function pair(lines: readonly Described[], all: readonly Existing[]): void {
  const namesakes = groupBy(
    all.flatMap((existing) => existing.keys.map((key) => ({ key, existing }))).reverse(),
    ({ key }) => key,
  );
  const queues = new Map<string, Map<string, { existing: Existing }[]>>();
  const taken = new Set<Existing>();

  function take(key: string, values: Fields, exactly: boolean): Existing | undefined {
    const group = namesakes.get(key);
    if (!group) return undefined;
    const names = exactly ? given(values) : [];
    const id = `${key}\n${names.join()}`;
    const index = queues.get(id) ?? groupBy(group, (one) => signature(one.existing.cells, names));
    queues.set(id, index);
    const queue = index.get(signature(values, names));
    let next = queue?.pop();
    while (next && taken.has(next.existing)) next = queue?.pop();
    if (next) taken.add(next.existing);
    return next?.existing;
  }

  for (let rank = 0; lines.some(({ candidate }) => rank < candidate.keys.length); rank++) {
    for (const exactly of [true, false]) {
      for (const line of lines) {
        const { keys, values } = line.candidate;
        line.existing ??= take(keys[rank] ?? '', values, exactly);
      }
    }
  }
}

function validated(line: Line, { table }: Register, fields: Fields): Fields | undefined {
  const { data, error } = kindOf(table).schema.safeParse(fields);
  if (error) for (const { field, message } of problemsOf(error)) fault(line, field, message);
  return data;
}

function update(line: Described, { record, cells, revise }: Existing, register: Register): void {
  const { values } = line.candidate;
  const names = given(values).filter(
    (name) => comparable(values[name]) !== comparable(cells[name]),
  );
  const changes = pick(values, names);
  line.outcome = 'same';
  if (names.length === 0 || !validated(line, register, { ...record, ...changes })) return;
  const { values: fields, ...remarks } = revise?.(changes) ?? { values: changes };
  Object.assign(line, remarks, { fields, outcome: given(fields).length > 0 ? 'update' : 'skip' });
}

function add(line: Described, register: Register): void {
  const { values, whenNew, notes = [] } = line.candidate;
  const fields = validated(line, register, { ...whenNew, ...pick(values, given(values)) });
  if (fields) Object.assign(line, { outcome: 'add', fields, notes });
}

function repeat(line: Described, first: Described, { columns: [lead] }: Register): void {
  const { values } = line.candidate;
  const { number, page } = first.row;
  // On another sheet it may well be the same job on another machine.
  const isNearby = page === line.row.page;
  const where = isNearby ? `Row ${number}` : `Row ${number} of ${page.name}`;
  if (
    isNearby &&
    signature(values, given(values)) === signature(first.candidate.values, given(values))
  ) {
    skip(line, `${where} says the same.`);
  } else {
    fault(line, lead.key, `${where} has this name too. Tell them apart, or leave one out.`);
  }
}

/** Decides whether each line adds a record, updates one, or changes nothing. */
export function reconcile(all: readonly Line[], register: Register): void {
  const lines = all.filter((line): line is Described => !!line.candidate);
  pair(lines, register.existing);

  const firsts = new Map<string | undefined, Described>();
  for (const line of lines) if (line.existing) firsts.set(line.candidate.keys[0], line);
  for (const line of lines) {
    const { keys, countable } = line.candidate;
    const first = firsts.get(keys[0]);
    if (line.existing) update(line, line.existing, register);
    else if (first && !countable) repeat(line, first, register);
    else add(line, register);
    if (line.outcome === 'add') firsts.set(keys[0], line);
  }
  register.review?.(lines.filter(({ outcome }) => outcome === 'add'));
}
