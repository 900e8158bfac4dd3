import type { Query, RecordSource } from '../../records/query.ts';
import type { RecordOf } from '../../records/registry.ts';
import type { Verdict } from '../../status/finding.ts';
import { byId } from '../collections.ts';
import { safetyItemName, type SafetyItem } from './register.ts';

export type FaultLog = RecordOf<'faultLogs'>;

export interface JudgedFault {
  fault: FaultLog;
  /** Its item, even a deleted one: taking that off the register closes no fault. */
  item: SafetyItem | undefined;
  /** The equipment at fault. */
  title: string;
  /** Undefined once it is closed. */
  verdict: Verdict | undefined;
}

/** The closing fields of a fault that is open, or opened again. */
export const OPEN_FAULT = {
  status: 'open',
  resolution: null,
  closedAt: null,
  closedById: null,
} as const;

function faultVerdict({ status, severity }: FaultLog): Verdict | undefined {
  if (status === 'closed') return undefined;
  return severity === 'high'
    ? { level: 'red', reason: { code: 'highFault' } }
    : { level: 'amber', reason: { code: 'fault' } };
}

export async function findFaults(
  source: RecordSource,
  query: Query<FaultLog>,
): Promise<JudgedFault[]> {
  const faults = await source.find('faultLogs', query);
  const id = [...new Set(faults.flatMap(({ itemId }) => itemId ?? []))];
  const items = byId(await source.find('safetyItems', { withDeleted: true, where: { id } }));
  return faults.map((fault) => {
    const item = fault.itemId ? items.get(fault.itemId) : undefined;
    const title = item ? safetyItemName(item) : fault.equipment || fault.description;
    return { fault, item, title, verdict: faultVerdict(fault) };
  });
}
