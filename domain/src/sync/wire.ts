import * as z from 'zod';
import * as field from '../records/fields.ts';
import type { Problem } from '../records/problem.ts';
import type { Fields, RecordMeta, RecordOf, Table } from '../records/registry.ts';

export const SYNC_LIMITS = {
  /** Changes in one push, and so in one operation. */
  changes: 2000,
  /** Bytes in one push, after inflation. */
  bytes: 8 * 1024 * 1024,
  /** Levels of lists and objects in a change's fields. */
  nesting: 8,
  /** Seconds that a pull may wait for news. */
  wait: 120,
} as const;

const token = field.text(100).min(1);
/** Any year passes, since this may come from a device whose clock is far out. */
const clockReading = z.iso.datetime({ offset: true });

function nestsWithin(value: object, levels: number): boolean {
  if (levels === 0) return false;
  for (const inner of (Array.isArray(value) ? value : Object.values(value)) as unknown[]) {
    if (inner && typeof inner === 'object' && !nestsWithin(inner, levels - 1)) return false;
  }
  return true;
}

/** Only the envelope is checked here: a change with bad content is held, and the rest go on. */
const change = z.object({
  id: z.string().max(100),
  table: z.string().max(100),
  fields: z
    .looseObject({})
    .refine(
      (fields) => nestsWithin(fields, SYNC_LIMITS.nesting),
      `Nest at most ${SYNC_LIMITS.nesting} levels deep.`,
    ),
  updatedAt: clockReading,
  /** Never trusted: the token says who is writing. */
  updatedBy: z.string().max(100).optional(),
  deleted: z.boolean().optional(),
  opId: token.optional(),
  create: z.boolean().optional(),
  seenAt: clockReading.optional(),
  stamp: clockReading.optional(),
});

export const pushRequest = z.object({
  changes: z.array(change).max(SYNC_LIMITS.changes),
  deviceId: token.optional(),
  sentAt: clockReading.optional(),
  mark: token.optional(),
  /** Counts as a `mark` once this push is taken, so that the next can set out before the reply. */
  alias: field.id.optional(),
  /** Asks for each result as a `PackedResult`. */
  packed: z.boolean().optional(),
});

export const pullRequest = z.object({
  since: z.string().max(200).optional(),
  wait: z.coerce.number().min(0).max(SYNC_LIMITS.wait).optional(),
  mark: field.text(100).optional(),
  /** Asks for a `PackedReply`. */
  packed: z.literal('1').optional(),
});

export type Change = z.output<typeof change>;
export type PushRequest = z.output<typeof pushRequest>;
export type PullRequest = z.output<typeof pullRequest>;

export type HoldReason = 'invalid' | 'not_permitted' | 'missing';

export interface OperationResult {
  opId: string;
  outcome: 'applied' | 'held';
  reason?: HoldReason;
  /** Why it was held, in words. */
  problems?: Problem[];
  stamp: string;
}

export interface PushReply {
  results: OperationResult[];
  mark: string;
}

export interface WireRecord extends RecordMeta {
  table: string;
  fields: Fields;
}

export interface PullReply {
  records: WireRecord[];
  cursor: string;
  more: boolean;
  /** While there is more: how far through the organisation's records this page ends, 0 to 1. */
  progress?: number;
  /** The caller's reach changed: these records start again from the beginning. */
  reset: boolean;
  serverTime: string;
  mark: string;
}

/** When anyone who works aboard a vessel last synced. Null if none of them ever has. */
export interface VesselContact {
  vesselId: string;
  syncedAt: string | null;
}

/** A record as rules and screens read it: its fields and its metadata side by side. */
export const flatten = <T extends Table>({
  fields,
  id,
  updatedAt,
  updatedBy,
  deleted,
}: WireRecord) =>
  // Several times as fast as a spread, on a path that every pulled record takes.
  Object.assign({}, fields, { id, updatedAt, updatedBy, deleted }) as RecordOf<T>;
