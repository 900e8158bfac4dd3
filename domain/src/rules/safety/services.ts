import type { FieldsOf, RecordOf } from '../../records/registry.ts';
import type { Edit } from '../../sync/edits.ts';
import { ascending } from '../collections.ts';
import type { SafetyItem } from './register.ts';

export type SafetyService = RecordOf<'safetyServices'>;
type Work = FieldsOf<'safetyServices'> & { id: string };

/** What is printed on an item's label, and where a service keeps the value that it replaced. */
const FORMER = { expiresAt: 'formerExpiresAt', serial: 'formerSerial' } as const;
type Marking = keyof typeof FORMER;

/** A new unit has a label of its own. A service changes at most the expiry. */
function markingsOf({ work, expiresAt }: Work): Marking[] {
  if (work === 'replacement') return ['expiresAt', 'serial'];
  return expiresAt ? ['expiresAt'] : [];
}

const marks = (marking: Marking) => (work: Work) => markingsOf(work).includes(marking);

const consequence = (table: Edit['table'], id: string, fields: Edit['fields']): Edit => ({
  table,
  id,
  fields,
  create: false,
  deleted: false,
  foreseen: true,
});

/** A unit that had an expiry is replaced by one that has too, or the item would stay green for ever. */
export const lacksNewExpiry = (
  item: SafetyItem,
  { work, expiresAt }: Pick<Work, 'work' | 'expiresAt'>,
) =>
  work === 'replacement' &&
  !!item.expiresAt &&
  !expiresAt && { field: 'expiresAt', message: 'Enter the expiry date of the new one.' };

/**
 * What a new service or replacement changes: the item takes its label, or, if it is back-dated, it
 * becomes the label that the next work replaced. The server does this, and a device foresees it.
 */
export function relabelling(item: SafetyItem, done: Work, others: readonly Work[]): Edit[] {
  const later = others
    .filter(({ doneAt }) => doneAt > done.doneAt)
    .sort((a, b) => ascending(a.doneAt, b.doneAt));
  return markingsOf(done).flatMap((marking) => {
    const [given, former] = [done[marking], FORMER[marking]];
    const next = later.find(marks(marking));
    return [
      consequence('safetyServices', done.id, { [former]: next ? next[former] : item[marking] }),
      next
        ? consequence('safetyServices', next.id, { [former]: given })
        : consequence('safetyItems', item.id, { [marking]: given }),
    ];
  });
}

/** What voiding one changes: the label it replaced takes its place, on the item and in later work. */
export function restoringLabel(item: SafetyItem, voided: Work, history: readonly Work[]): Edit[] {
  return markingsOf(voided).flatMap((marking) => {
    const [given, former] = [voided[marking], FORMER[marking]];
    const others = history.filter(({ id }) => id !== voided.id).filter(marks(marking));
    const edits = others
      .filter((other) => other[former] === given && other.doneAt >= voided.doneAt)
      .map(({ id }) => consequence('safetyServices', id, { [former]: voided[former] }));
    const stands = item[marking] !== given || others.some((other) => other[marking] === given);
    if (!stands) edits.push(consequence('safetyItems', item.id, { [marking]: voided[former] }));
    return edits;
  });
}
