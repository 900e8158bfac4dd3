import type { RecordSource } from '../../records/query.ts';
import { expiryVerdict } from '../../status/deadline.ts';
import type { Finding, Survey } from '../../status/finding.ts';
import { fleetInService, type Area, type AreaFinding } from '../../status/survey.ts';
import type { CalendarDate } from '../calendar.ts';
import { expiringCertificates } from '../certificates/holdings.ts';
import { expiringDocuments } from '../documents/deadlines.ts';
import { expiringSafetyItems, safetyItemName } from '../safety/register.ts';

interface Dated extends Pick<Finding, 'table' | 'id' | 'title' | 'vesselIds' | 'memberId'> {
  expiresAt: CalendarDate;
  updatedBy: string;
}

type Lister = (fleet: Omit<Survey, 'today'>) => Promise<Dated[]>;

const EXPIRING_AREAS = ['certificates', 'safety', 'documents'] as const satisfies Area[];
export type ExpiringArea = (typeof EXPIRING_AREAS)[number];

/** A certificate, safety item or document whose expiry counts, however far off that is. */
export interface Expiry extends Dated {
  area: ExpiringArea;
}

const listers: Record<ExpiringArea, Lister> = {
  certificates: async (fleet) =>
    (await expiringCertificates(fleet)).map((held) => ({ ...held, table: 'certificates' })),
  safety: async (fleet) =>
    (await expiringSafetyItems(fleet)).map((item) => ({
      ...item,
      table: 'safetyItems',
      title: safetyItemName(item),
      vesselIds: [item.vesselId],
    })),
  documents: async (fleet) =>
    (await expiringDocuments(fleet)).map((document) => ({
      ...document,
      table: 'documents',
      vesselIds: document.vesselId ? [document.vesselId] : fleet.vessels.map(({ id }) => id),
    })),
};

export async function findExpiries(
  source: RecordSource,
  areas: readonly ExpiringArea[] = EXPIRING_AREAS,
): Promise<Expiry[]> {
  const fleet = await fleetInService(source);
  const lists = areas.map(async (area) =>
    (await listers[area](fleet)).map((dated) => ({ ...dated, area })),
  );
  return (await Promise.all(lists)).flat();
}

/** An expiry with its colour and reason, as lists of findings show it. */
export const expiryAsFinding = (expiry: Expiry, today: CalendarDate): AreaFinding => ({
  ...expiry,
  ...expiryVerdict(expiry.expiresAt, today),
});
