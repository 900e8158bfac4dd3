import { column } from '../columns.ts';

const foreign = true;

export const TASK_COLUMNS = [
  column(
    'title',
    'Task',
    'title, job, task name, task title, job title, job name, task description, job description, maintenance task, maintenance, maintenance item, work, action, activity, operation, service, service item, description, name, item',
  ),
  column(
    'equipment',
    'Equipment',
    'equipment name, machine, machinery, component, system, asset, item',
  ),
  column('engine', 'Engine', 'engine name, motor, meter, hour meter, counter'),
  column(
    'interval',
    'Interval',
    'frequency, freq, every, period, periodicity, schedule, service interval, maintenance interval, interval value, frequency value, how often, repeat',
  ),
  column('unit', 'Interval unit', 'frequency unit, period unit, interval type, unit, units, uom', {
    foreign,
  }),
  column(
    'intervalHours',
    'Interval in hours',
    'frequency hours, every hours, service interval hours',
    { foreign },
  ),
  column('intervalDays', 'Interval in days', 'frequency days, every days, day interval, days', {
    foreign,
  }),
  column(
    'intervalMonths',
    'Interval in months',
    'frequency months, every months, month interval, months',
    { foreign },
  ),
  column(
    'lastDoneAt',
    'Last done',
    'last done date, last completed, last completed date, last service, last serviced, last service date, last serviced date, last performed, last carried out, last date, date done, date completed, done',
    { isDate: true },
  ),
  column(
    'lastDoneHours',
    'Last done hours',
    'last done engine hours, last service hours, last serviced hours, last completed hours, last hours, hours done',
  ),
  column('critical', 'Critical', 'critical equipment, ism critical, safety critical'),
  column('warnDays', 'Warning days', 'warn days'),
  column('warnHours', 'Warning hours', 'warn hours'),
  column(
    'instructions',
    'Instructions',
    'procedure, notes, note, remarks, comments, details, description',
  ),
] as const;
