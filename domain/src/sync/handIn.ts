import * as z from 'zod';
import * as field from '../records/fields.ts';
import { isTable, kindOf } from '../records/registry.ts';
import type { Change } from './wire.ts';

/** An operation that a deactivated member's device sent, waiting for a fleet manager's decision. */
export interface HandIn {
  memberId: string;
  opId: string;
  stamp: string;
  changes: Change[];
}

export const handInDecision = z.object({
  memberId: field.id,
  opIds: field.list(field.label, 500),
  accept: z.boolean(),
});

export type HandInDecision = z.output<typeof handInDecision>;

const SIGNING = ['riskSignature', 'drillSignature', 'restSignature', 'restApproval'];

/** Signatures and approvals are never accepted from a hand-in: nobody can vouch for another's. */
export const signs = ({ table }: Pick<Change, 'table'>): boolean =>
  isTable(table) && SIGNING.includes(kindOf(table).access);
