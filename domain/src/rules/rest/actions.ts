import type { RecordOf } from '../../records/registry.ts';
import type { Signature } from '../../records/signature.ts';
import { creating, editing, foreseeing, type Edit } from '../../sync/edits.ts';
import type { CalendarDate } from '../calendar.ts';
import { monthOf } from './dates.ts';
import { fieldsOfChange, restDaysOf, type RestBook, type RestDay } from './days.ts';
import {
  BLANK_REST,
  packEntry,
  restChanges,
  restDayId,
  unpackEntry,
  type Berth,
  type RestEntry,
} from './entry.ts';

/** The id of the row that an act leaves, and its time. */
interface Act {
  id: string;
  at: string;
}

type Reading = Berth & Pick<RestBook, 'splitRule'>;
type SeenDay = RestEntry & Pick<RestDay, 'date' | 'breaches'>;

const berthOf = ({ memberId, vesselId }: Berth): Berth => ({ memberId, vesselId });

/** What the server will do to a day, shown until it has. */
const foreseeDay = (berth: Berth, date: CalendarDate, fields: Edit['fields']) =>
  foreseeing({
    table: 'restDays',
    id: restDayId(berth, date),
    fields,
    create: false,
    deleted: false,
  });

const copyOf = (reading: Reading, days: readonly SeenDay[]) => ({
  ...berthOf(reading),
  splitRule: reading.splitRule,
  month: monthOf(days[0]?.date ?? ''),
  days: days.map(({ date, breaches, ...entry }) => ({
    date,
    cells: '',
    ...packEntry(entry),
    ...(breaches.length > 0 && { breaches }),
  })),
});

/** Writes the parts of `change` that differ from what is stored for the day. */
export function enteringRest(
  berth: Berth,
  { date, stored }: Pick<RestDay, 'date' | 'stored'>,
  change: Partial<RestEntry>,
  today: CalendarDate,
): Edit[] {
  const before = stored ?? BLANK_REST;
  const fields = fieldsOfChange(restChanges(before, { ...before, ...change }), date, today);
  if (Object.keys(fields).length === 0) return [];
  if (stored) return [editing('restDays', stored, fields)];

  const entered = { ...berthOf(berth), date, ...fields };
  const whole = creating('restDays', restDayId(berth, date), entered);
  // A comment alone must not blank the hours that another device has recorded meanwhile.
  return fields.restCells ? [whole] : [foreseeing(whole), { ...whole, fields: entered }];
}

export const confirmingPlans = (days: readonly RestDay[]): Edit[] =>
  days.flatMap(({ stored }) => (stored ? editing('restDays', stored, { planned: false }) : []));

export const signingRest = (
  reading: Reading,
  days: readonly SeenDay[],
  id: string,
  signature: Signature,
): Edit => creating('restSignatures', id, { ...copyOf(reading, days), ...signature });

/** Approves recorded days of one month. One that is locked already stays under its own approval. */
export const approvingRest = (
  reading: Reading,
  days: readonly (SeenDay & { locked?: boolean })[],
  { id, ...act }: Act & { signature?: Signature },
): Edit[] => [
  creating('restApprovals', id, { ...copyOf(reading, days), ...act }),
  ...days.flatMap(({ date, locked }) =>
    locked ? [] : foreseeDay(reading, date, { approvalId: id }),
  ),
];

export function unlockingRest({ stored }: RestDay, reason: string, { id, at }: Act): Edit[] {
  if (!stored?.approvalId) return [];
  const { date, approvalId } = stored;
  return [
    creating('restUnlocks', id, { ...berthOf(stored), date, approvalId, reason, at }),
    foreseeDay(stored, date, { approvalId: null }),
  ];
}

/** What accepting an amendment changes. It leaves alone whatever its editor did. */
export const amendedParts = ({ approved, proposed }: RecordOf<'restAmendments'>) =>
  restChanges(unpackEntry(approved), unpackEntry(proposed));

export const decidingAmendment = (
  amendment: RecordOf<'restAmendments'>,
  accepted: boolean,
  { id, at }: Act,
): Edit =>
  creating('restDecisions', id, { ...berthOf(amendment), amendmentId: amendment.id, accepted, at });

/** Takes an amendment into the record and approves the day as it then is, unless that is blank. */
export function acceptingAmendment(
  book: RestBook,
  amendment: RecordOf<'restAmendments'>,
  today: CalendarDate,
  newAct: () => Act,
): Edit[] {
  const { date } = amendment;
  const parts = amendedParts(amendment);
  const amended = restDaysOf(book, today, new Map([[date, parts]]))
    .filter((day) => day.date === date && day.state === 'recorded')
    .map((day) => ({ ...day, locked: false }));
  return [
    decidingAmendment(amendment, true, newAct()),
    foreseeDay(book, date, { ...parts, approvalId: null }),
    ...(amended.length > 0 ? approvingRest(book, amended, newAct()) : []),
  ];
}
