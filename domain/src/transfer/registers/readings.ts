import { format } from 'date-fns/format';
import { calendarDateOf, formatDate } from '../../rules/calendar.ts';
import { ascending, groupBy } from '../../rules/collections.ts';
import type { Engine } from '../../rules/maintenance/engines.ts';
import {
  adjoining,
  byReadingTime,
  doubtsAbout,
  timeAmong,
  type EngineHoursReading,
  type ReadingDoubt,
} from '../../rules/maintenance/readings.ts';
import { readTime } from '../cells/dates.ts';
import { column } from '../columns.ts';
import {
  everyEngine,
  fault,
  keyOf,
  type Candidate,
  type Line,
  type Register,
  type Setting,
} from '../register.ts';
import type { RowReader } from '../row.ts';

const COLUMNS = [
  column('at', 'Date', 'date time, date and time, reading date, read, recorded, timestamp, day', {
    isDate: true,
  }),
  column('time', 'Time', 'local time, reading time'),
  column('engine', 'Engine', 'engine name, machine, equipment, motor, unit'),
  column(
    'hours',
    'Hours',
    'engine hours, reading, meter reading, hours reading, hour meter, total hours, running hours, meter, counter',
  ),
  column('meterReplaced', 'Meter replaced', 'new meter'),
] as const;

/** Many logs have a column for each engine, headed by its name. */
const ownColumn = ({ key }: Pick<Engine, 'key'>) => `hours:${key}`;
const columnFor = (engine: Engine) => {
  const headings = [
    '',
    'engine',
    'engine hours',
    'main',
    'main hours',
    'main engine',
    'main engine hours',
  ];
  const names = headings.map((words) => `${engine.name.replaceAll(',', ' ')} ${words}`);
  return column(ownColumn(engine), `${engine.name} hours`, names.join(), { foreign: true });
};

const dayOf = (at: string) => calendarDateOf(new Date(at));
const minuteOf = (at: string) => at.slice(0, 16);
/** Readings with only a date may have been taken at either end of their days. */
const DAY_SLACK_HOURS = 24;

function timeIn(row: RowReader): string | undefined {
  const cell = row.plain('time');
  if (cell === '') return readTime(row.plain('at'));
  // A spreadsheet keeps a time as a moment of its day zero, and midnight as that day alone.
  const text = String(cell)
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2')
    .replace(/^(1899-12-3.|1904-01-01)$/, '0:00');
  return readTime(text) ?? row.refuse('time', 'This is not a time. Write one such as 09:30.');
}

function read(row: RowReader, engines: readonly Engine[], setting: Setting): Candidate[] {
  const { vessel, today } = setting;
  const now = setting.now();
  const date = row.date('at', today) ?? row.refuse('at', 'This is required.');
  const time = timeIn(row);
  const meterReplaced = row.flag('meterReplaced');
  const found = engines.flatMap((engine) => {
    const hours = row.hours(ownColumn(engine));
    return hours === undefined ? [] : { engine: engine.key, hours };
  });
  const hours = row.hours('hours');
  if (hours !== undefined) {
    const engine = row.name('engine', 'engine', row.line('engine') ?? row.page.name);
    if (engine) found.push({ engine, hours });
  } else if (found.length === 0 && row.page.places.hours !== undefined) {
    row.refuse('hours', 'This is required.');
  }
  if (!date) return [];

  const at = new Date(`${date}T${time ?? '12:00:00'}`).toISOString();
  if (time && at > now) row.refuse('time', 'This cannot be dated in the future.');
  return found.map((reading) => ({
    keys: [keyOf(reading.engine, reading.hours, time ? minuteOf(at) : date)],
    values: {},
    whenNew: { ...reading, vesselId: vessel?.id, at: at < now ? at : now, meterReplaced },
  }));
}

function describeDoubt({ code, other }: ReadingDoubt): string {
  const reading = `${other.hours} h on ${formatDate(dayOf(other.at))}`;
  if (code === 'higher') return `This is higher than the later reading of ${reading}.`;
  if (code === 'tooFast') return `This differs from ${reading} by more hours than went by.`;
  return `This is lower than ${reading}. Correct it, or set “Meter replaced” to Yes.`;
}

/** Puts one engine's new readings in order among its others, and holds back those that do not fit. */
function fitIn(lines: Line[], recorded: EngineHoursReading[], hoursColumn: string): void {
  const byDay = groupBy(recorded, ({ at }) => dayOf(at));
  const fresh = lines.map((line) => {
    const reading = line.fields as unknown as EngineHoursReading;
    const isTimed = !!timeIn(line.row);
    if (!isTimed)
      reading.at = timeAmong(byDay.get(dayOf(reading.at)) ?? [], reading.hours, reading.at);
    return { line, reading, isTimed };
  });
  fresh.sort(
    ({ reading: a }, { reading: b }) =>
      ascending(a.at, b.at) ||
      Number(a.meterReplaced) - Number(b.meterReplaced) ||
      a.hours - b.hours,
  );

  const ahead = [...recorded].reverse();
  let before: EngineHoursReading | undefined;
  for (const { line, reading, isTimed } of fresh) {
    for (let next = ahead.at(-1); next && next.at <= reading.at; next = ahead.at(-1))
      before = ahead.pop();
    const slack = isTimed ? undefined : DAY_SLACK_HOURS;
    const neighbours = { before: reading.meterReplaced ? undefined : before, after: ahead.at(-1) };
    const [doubt] = doubtsAbout(reading, neighbours, slack);
    if (doubt) {
      fault(line, line.row.raw(hoursColumn) === '' ? 'hours' : hoursColumn, describeDoubt(doubt));
    } else {
      if (before && before.at >= reading.at) reading.at = adjoining(before.at, 1);
      before = reading;
    }
  }
}

export async function readingsRegister(setting: Setting): Promise<Register> {
  const { source, vessel } = setting;
  const engines = everyEngine(setting);
  const engineFor = (stored: unknown) => engines.find(({ keys }) => keys.includes(String(stored)));
  const where = { vesselId: vessel ? [vessel.id] : [] };
  const readings = (await source.find('engineHoursReadings', { where })).sort(byReadingTime);
  const byEngine = groupBy(readings, ({ engine }) => engineFor(engine)?.key);
  return {
    name: 'Engine readings',
    table: 'engineHoursReadings',
    columns: [...COLUMNS, ...engines.map(columnFor)],
    needs: [['at'], ['hours', ...engines.map(ownColumn)]],
    names: engines,
    existing: readings.map((record) => {
      const { key, name } = engineFor(record.engine) ?? { key: record.engine, name: record.engine };
      const day = dayOf(record.at);
      return {
        record,
        keys: [minuteOf(record.at), day].map((when) => keyOf(key, record.hours, when)),
        cells: { ...record, engine: name, at: day, time: format(record.at, "HH:mm 'UTC'xxx") },
      };
    }),
    examples: [
      { at: '2025-06-25', time: '08:00', engine: 'Example engine', hours: 1230.5 },
      { at: '2025-07-02', time: '17:30', engine: 'Example engine', hours: 1262 },
    ],
    read: (row) => read(row, engines, setting),
    review(added) {
      for (const [key, lines] of groupBy(added, ({ fields }) => String(fields.engine))) {
        fitIn(lines, byEngine.get(key) ?? [], ownColumn({ key }));
      }
    },
  };
}
