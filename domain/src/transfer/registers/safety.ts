import type { CalendarDate } from '../../rules/calendar.ts';
import { groupBy } from '../../rules/collections.ts';
import { judgeSafetyItem, type SafetyItem } from '../../rules/safety/register.ts';
import { alphabetically } from '../../rules/text.ts';
import { tally } from '../../status/finding.ts';
import { column } from '../columns.ts';
import {
  keyOf,
  skip,
  type Candidate,
  type Existing,
  type Register,
  type Setting,
} from '../register.ts';
import type { RowReader } from '../row.ts';

const COLUMNS = [
  column(
    'name',
    'Item',
    'name, item name, equipment, equipment name, safety equipment, safety item, item description, description',
  ),
  column('category', 'Category', 'type, group, class, equipment type'),
  column('location', 'Location', 'position, stowage, stowed, where, place, area'),
  column('serial', 'Serial number', 'serial, s/n, sn'),
  column(
    'expiresAt',
    'Expiry date',
    'expiry, expires, expiration, expiration date, exp, exp date, valid until, valid to, use by, replace by',
    { isDate: true },
  ),
  column(
    'serviceMonths',
    'Service interval (months)',
    'service months, interval months, service interval, inspection interval, interval, frequency, service every',
  ),
  column(
    'lastServicedAt',
    'Last serviced',
    'last service, last service date, last serviced date, serviced, date serviced, last inspection, last inspection date, last inspected, last done',
    { isDate: true },
  ),
  column('notes', 'Notes', 'note, remarks, comments, comment, details'),
] as const;

/** An item is known by its serial number, or else by where it is kept. */
const bySerial = (name: unknown, serial: unknown) => keyOf('serial', String(name), String(serial));
const byPlace = (name = '', location = '') => keyOf('place', name, location);
const unnumbered = (name = '', location = '') => keyOf('unnumbered', name, location);

function monthsIn(row: RowReader): number | undefined {
  const { months, ...others } = row.interval('serviceMonths') ?? {};
  if (Object.keys(others).length === 0) return months;
  return row.refuse('serviceMonths', 'Give this interval in months or years.');
}

function read(row: RowReader, { vessel, today }: Setting): Candidate {
  const [name, location] = [row.line('name'), row.line('location')];
  const serial = row.plain('serial') === '' ? undefined : row.line('serial');
  return {
    keys: [
      serial ? bySerial(name, serial) : [],
      unnumbered(name, location),
      serial ? [] : byPlace(name, location),
    ].flat(),
    countable: !serial,
    whenNew: { vesselId: vessel?.id, name },
    values: {
      category: row.line('category'),
      location,
      serial,
      expiresAt: row.date('expiresAt'),
      serviceMonths: monthsIn(row),
      lastServicedAt: row.date('lastServicedAt', today),
      notes: row.text('notes'),
    },
  };
}

function existingItem(
  item: SafetyItem,
  doneAt: CalendarDate | undefined,
  today: CalendarDate,
): Existing {
  const { name, location, serial } = item;
  const before = judgeSafetyItem(item, doneAt, today);
  return {
    record: item,
    keys: [serial ? bySerial(name, serial) : unnumbered(name, location), byPlace(name, location)],
    cells: { ...item, lastServicedAt: before.lastServicedAt },
    revise(changes: Partial<SafetyItem>) {
      const { lastServicedAt, ...others } = changes;
      const isOutranked = !!lastServicedAt && !!doneAt && lastServicedAt < doneAt;
      const values = isOutranked ? others : changes;
      const after = judgeSafetyItem({ ...item, ...values }, doneAt, today);
      const clears = tally(after.verdicts).red < tally(before.verdicts).red;
      const notes = clears
        ? ['This item is expired or overdue now, and this row clears that.']
        : [];
      if (isOutranked)
        notes.push('The file’s “last serviced” is not used: a later service is recorded.');
      return { values, notes, clears };
    },
  };
}

export async function safetyRegister(setting: Setting): Promise<Register> {
  const { source, vessel, today } = setting;
  const where = { vesselId: vessel ? [vessel.id] : [] };
  const items = await source.find('safetyItems', { where });
  const services = await source.find('safetyServices', { where, orderBy: 'doneAt' });
  const history = groupBy(services, ({ itemId }) => itemId);
  items.sort((a, b) => alphabetically(a.name, b.name) || alphabetically(a.location, b.location));
  const replaced = new Set(
    items.flatMap(({ id, name }) =>
      (history.get(id) ?? []).flatMap(({ formerSerial }) =>
        formerSerial ? bySerial(name, formerSerial) : [],
      ),
    ),
  );
  return {
    name: 'Safety equipment',
    table: 'safetyItems',
    columns: COLUMNS,
    needs: [['name']],
    names: [],
    existing: items.map((item) => existingItem(item, history.get(item.id)?.at(-1)?.doneAt, today)),
    examples: [
      {
        name: 'Example: liferaft',
        category: 'Life-saving',
        location: 'Aft deck',
        serial: 'LR-20418',
        serviceMonths: 12,
        lastServicedAt: '2025-04-22',
      },
      {
        name: 'Example: red hand flares',
        category: 'Distress signals',
        location: 'Bridge',
        expiresAt: '2029-03-31',
        notes: 'Pack of six',
      },
    ],
    read: (row) => [read(row, setting)],
    review(added) {
      for (const line of added) {
        const { name, serial } = line.fields;
        if (replaced.has(bySerial(name, serial))) skip(line, 'This unit has since been replaced.');
      }
    },
  };
}
