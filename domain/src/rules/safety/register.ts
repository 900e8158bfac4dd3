import type { RecordSource } from '../../records/query.ts';
import type { RecordOf } from '../../records/registry.ts';
import { deadlineVerdict, expiryVerdict } from '../../status/deadline.ts';
import { byUrgency, type Survey, type Verdict } from '../../status/finding.ts';
import { plusMonths, type CalendarDate } from '../calendar.ts';

export type SafetyItem = RecordOf<'safetyItems'>;

/** A safety item with where it stands. Its faults are judged by themselves. */
export interface JudgedSafetyItem {
  item: SafetyItem;
  /** The latest of its starting value, its services and its replacements. */
  lastServicedAt: CalendarDate | null;
  nextServiceAt: CalendarDate | null;
  /** One for its expiry and one for its service, where it has them. The more urgent is first. */
  verdicts: Verdict[];
}

const SERVICE_WARNING_DAYS = 30;

/** `doneAt` is the day of its latest service or replacement. */
export function judgeSafetyItem(
  item: SafetyItem,
  doneAt: CalendarDate | undefined,
  today: CalendarDate,
) {
  const { expiresAt, serviceMonths } = item;
  const lastServicedAt =
    doneAt && doneAt > (item.lastServicedAt ?? '') ? doneAt : item.lastServicedAt;
  const nextServiceAt =
    serviceMonths && lastServicedAt ? plusMonths(lastServicedAt, serviceMonths) : null;

  const verdicts: Verdict[] = expiresAt ? [expiryVerdict(expiresAt, today)] : [];
  if (nextServiceAt) {
    verdicts.push(deadlineVerdict('service', nextServiceAt, today, SERVICE_WARNING_DAYS));
  } else if (serviceMonths) {
    verdicts.push({ level: 'amber', reason: { code: 'noStart' } });
  }
  return { item, lastServicedAt, nextServiceAt, verdicts: verdicts.sort(byUrgency) };
}

/** Judges these items. Of each one's history it reads the latest entry alone. */
export async function judgeSafetyItems(
  source: RecordSource,
  items: readonly SafetyItem[],
  today: CalendarDate,
): Promise<JudgedSafetyItem[]> {
  const latest = await source.find('safetyServices', {
    where: { itemId: items.map(({ id }) => id) },
    greatest: { of: 'doneAt', per: 'itemId' },
  });
  const lastDone = new Map(latest.map(({ itemId, doneAt }) => [itemId, doneAt]));
  return items.map((item) => judgeSafetyItem(item, lastDone.get(item.id), today));
}

type Fleet = Pick<Survey, 'source' | 'vessels'>;

export const findSafetyItems = ({ source, vessels }: Fleet): Promise<SafetyItem[]> =>
  source.find('safetyItems', { where: { vesselId: vessels.map(({ id }) => id) } });

/** The items on these vessels whose expiry counts, and so is reminded of. */
export const expiringSafetyItems = async (fleet: Fleet) =>
  (await findSafetyItems(fleet)).filter(
    (item): item is SafetyItem & { expiresAt: CalendarDate } => !!item.expiresAt,
  );

/** An item's name with its location, which tells one extinguisher from the next. */
export const safetyItemName = ({ name, location }: SafetyItem): string =>
  location ? `${name} · ${location}` : name;
