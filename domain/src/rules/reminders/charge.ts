import { may, type Action } from '../../access/may.ts';
import type { Viewer } from '../../access/policies.ts';
import { isAshore } from '../../access/roles.ts';
import type { RecordSource } from '../../records/query.ts';
import { isTable } from '../../records/registry.ts';
import type { Finding } from '../../status/finding.ts';
import { byId } from '../collections.ts';
import { findExpiries, type ExpiringArea, type Expiry } from './expiries.ts';

type Matter = Pick<Finding, 'table' | 'vesselIds'> & Partial<Finding>;

export const waitsFor = (memberId: string, { awaits }: Pick<Finding, 'awaits'>): boolean =>
  !!awaits?.includes(memberId);

/** Of the findings that a member can read, those that their Alerts list. */
export const isAlertFor = (memberId: string, finding: Finding): boolean =>
  finding.level !== 'green' || waitsFor(memberId, finding);

/**
 * Whether a member is told of something unasked: they may read it, and it waits for them or they
 * may put it right. Shore staff also hear of everything that has turned red.
 */
export function isInChargeOf(viewer: Viewer, matter: Matter): boolean {
  const { table, vesselIds, memberId, level } = matter;
  const places = vesselIds.length > 0 ? vesselIds : [null];
  const can = (action: Action) =>
    isTable(table) && places.some((vesselId) => may(viewer, action, table, { vesselId, memberId }));

  if (!can('read')) return false;
  if (waitsFor(viewer.me.id, matter)) return true;
  return level !== 'green' && (can('edit') || (level === 'red' && isAshore(viewer.me.role)));
}

/** What a member is reminded of. */
export async function expiriesInCharge(
  source: RecordSource,
  memberId: string,
  areas?: readonly ExpiringArea[],
): Promise<Expiry[]> {
  const members = byId(await source.find('members'));
  const me = members.get(memberId);
  if (!me) return [];
  return (await findExpiries(source, areas)).filter((one) => isInChargeOf({ me, members }, one));
}
