import { kinds } from '../../records/registry.ts';
import { groupBy } from '../../rules/collections.ts';
import { engineOf, enginesOf } from '../../rules/maintenance/engines.ts';
import { meterFinder } from '../../rules/maintenance/lookups.ts';
import {
  scheduleOf,
  shorterWarning,
  type MaintenanceTask,
} from '../../rules/maintenance/schedule.ts';
import { alphabetically } from '../../rules/text.ts';
import type { Interval } from '../cells/interval.ts';
import type { Named } from '../cells/names.ts';
import { writeNumber } from '../cells/numbers.ts';
import {
  everyEngine,
  keyOf,
  type Candidate,
  type Existing,
  type Register,
  type Setting,
} from '../register.ts';
import type { RowReader } from '../row.ts';
import { reviseTask } from './lastDone.ts';
import { TASK_COLUMNS } from './taskColumns.ts';

/** No engine's name is blank, so these keys can be no engine's. */
const EACH_ENGINE = { key: ' ', name: 'Each engine' };
const NO_ENGINE = { key: '', name: 'No engine' };

const INTERVAL_FIELDS = [
  ['intervalHours', 'hours'],
  ['intervalDays', 'days'],
  ['intervalMonths', 'months'],
] as const;

function intervalIn(row: RowReader): Interval {
  const interval = { ...row.interval('interval', row.line('unit')) };
  for (const [key, unit] of INTERVAL_FIELDS) {
    if (!kinds.maintenanceTasks.schema.shape[key].safeParse(interval[unit]).success) {
      row.refuse('interval', 'This interval is too long or too short to be right.');
    }
    const more = String(row.raw(key)) === '0' ? {} : (row.interval(key, unit) ?? {});
    const names = Object.keys(more) as (keyof Interval)[];
    if (names.some((name) => (interval[name] ?? more[name]) !== more[name])) {
      row.refuse(key, 'This row gives two different intervals.');
    }
    Object.assign(interval, more);
  }
  if (Object.keys(interval).length === 0 && row.problems.length === 0) {
    row.refuse('interval', 'Give an interval, such as 250 h or 6 months.');
  }
  return interval;
}

/** Where no engine is written, the sheet may be named after one, or for hours the equipment may. */
function engineTextIn(row: RowReader, equipment: string, hasHours: boolean): string | undefined {
  const { name, machine } = row.page;
  const written = String(row.plain('engine'));
  const named = (hasHours ? [equipment, name] : [name]).find((text) => row.knows('engine', text));
  if (written || named || !hasHours) return written || named;
  return [...new Set([machine, equipment])].filter(Boolean).join(' · ');
}

function enginesIn(
  row: RowReader,
  engines: readonly Named[],
  equipment: string,
  hasHours: boolean,
) {
  const text = engineTextIn(row, equipment, hasHours);
  if (text === undefined) return [null];
  const others = [engines.length > 1 ? EACH_ENGINE : [], hasHours ? [] : NO_ENGINE].flat();
  const key = row.name('engine', 'engine', text, others);
  return key === EACH_ENGINE.key ? engines.map((engine) => engine.key) : [key || null];
}

function read(row: RowReader, engines: readonly Named[], { vessel, today }: Setting): Candidate[] {
  const { hours = null, days = null, months = null } = intervalIn(row);
  const title = row.line('title');
  const equipment = row.line('equipment') ?? row.page.machine;
  const values = {
    intervalHours: hours,
    intervalDays: days,
    intervalMonths: months,
    lastDoneAt: row.date('lastDoneAt', today),
    lastDoneHours: row.hours('lastDoneHours'),
    critical: row.flag('critical'),
    warnDays: row.count('warnDays'),
    warnHours: row.hours('warnHours'),
    instructions: row.text('instructions'),
  };
  const hasHours = values.lastDoneHours !== undefined;
  const lacksStart =
    (hours !== null && !hasHours) || ((days ?? months) !== null && !values.lastDoneAt);
  return enginesIn(row, engines, equipment, hours !== null || hasHours).map((engine) => ({
    keys: [keyOf(title, equipment, engine)],
    values,
    whenNew: {
      vesselId: vessel?.id,
      title,
      equipment,
      engine,
      lastDoneEngine: hasHours ? engine : null,
      warnDays: shorterWarning('days', days ?? 0),
      warnHours: shorterWarning('hours', hours ?? 0),
    },
    notes: lacksStart ? ['It stays amber until you say when it was last done.'] : [],
  }));
}

const intervalText = ({ intervalHours, intervalDays, intervalMonths }: MaintenanceTask) =>
  [
    intervalHours && `${writeNumber(intervalHours)} h`,
    intervalDays && (intervalDays === 1 ? 'Daily' : `${intervalDays} days`),
    intervalMonths && (intervalMonths === 1 ? 'Monthly' : `${intervalMonths} months`),
  ]
    .filter(Boolean)
    .join(' / ');

async function existingTasks({ source, vessel, today }: Setting): Promise<Existing[]> {
  if (!vessel) return [];
  const where = { vesselId: vessel.id };
  const tasks = await source.find('maintenanceTasks', { where });
  const done = groupBy(await source.find('maintenanceCompletions', { where }), (one) => one.taskId);
  const engineFor = ({ engine }: MaintenanceTask) => (engine ? engineOf(vessel, engine) : null);
  const metersOn = await meterFinder(
    source,
    [vessel.id],
    tasks.flatMap((task) => engineFor(task) ?? []),
  );
  tasks.sort(
    (a, b) => alphabetically(a.equipment, b.equipment) || alphabetically(a.title, b.title),
  );

  return Promise.all(
    tasks.map(async (task): Promise<Existing> => {
      const engine = engineFor(task);
      const meters = engine ? await metersOn(vessel.id, engine) : [];
      const facts = { task, engine, meters, completions: done.get(task.id) ?? [] };
      const { lastDoneAt, lastDoneHours } = scheduleOf(facts, today);
      return {
        record: task,
        keys: [keyOf(task.title, task.equipment, engine?.key)],
        cells: {
          ...task,
          engine: engine?.name,
          interval: intervalText(task),
          lastDoneAt,
          lastDoneHours,
        },
        revise: (changes) => reviseTask(facts, changes, today),
      };
    }),
  );
}

export async function maintenanceRegister(setting: Setting): Promise<Register> {
  const fitted = setting.vessel ? enginesOf(setting.vessel) : [];
  const engine = fitted[0]?.name ?? 'Main';
  return {
    name: 'Maintenance',
    table: 'maintenanceTasks',
    columns: TASK_COLUMNS,
    needs: [['title'], ['interval', 'intervalHours', 'intervalDays', 'intervalMonths']],
    names: everyEngine(setting),
    existing: await existingTasks(setting),
    examples: [
      {
        title: 'Example: change oil and filter',
        equipment: 'Main engine',
        engine,
        interval: '250 h / 12 months',
        lastDoneAt: '2025-06-25',
        lastDoneHours: 1230.5,
        critical: true,
      },
      {
        title: 'Example: test bilge alarms',
        equipment: 'Bilge pumps',
        interval: 'Monthly',
        lastDoneAt: '2025-11-03',
        critical: false,
        instructions: 'Lift each float switch.',
      },
    ],
    read: (row) => read(row, fitted, setting),
  };
}
