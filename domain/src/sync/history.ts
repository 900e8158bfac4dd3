import * as z from 'zod';
import { may, type Target } from '../access/may.ts';
import type { Viewer } from '../access/policies.ts';
import * as field from '../records/fields.ts';
import type { Edit } from './edits.ts';

/** What an applied operation did to one record. */
export interface Effect extends Edit {
  /** What `fields` held until then. A new record has none. */
  was?: Edit['fields'];
  /** Its author had seen what reached the server until this instant. */
  seenAt?: string;
  /** Those of `fields` that did not land: they lost a conflict, or were filed elsewhere for review. */
  lost?: string[];
  /** Where the record lies, since its history is as private as it is. */
  scope: Pick<Target, 'vesselId' | 'memberId' | 'parentTable'>;
}

/** One thing that one person did. */
export interface HistoryEntry {
  memberId: string;
  /** When they did it, on the server's clock. */
  at: string;
  /** When it reached the server, which at sea may be weeks later. */
  receivedAt: string;
  effects: Effect[];
  /** In a vessel's activity, how many further records of the same kind it touched. */
  more?: number;
}

/** The most records that one request may name. */
export const MOST_HISTORY_IDS = 150;

/** Asks for the history of some records, or else for a vessel's recent activity. */
export const historyRequest = z
  .object({
    ids: z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(field.list(field.id, MOST_HISTORY_IDS))
      .optional(),
    vesselId: field.id.optional(),
    limit: z.coerce.number().int().min(1).max(500).default(200),
  })
  .refine(({ ids, vesselId }) => !ids !== !vesselId, 'Give either ids or vesselId.');

export type HistoryRequest = z.output<typeof historyRequest>;

/** Drawn signatures and frozen hazards are large, never change, and are on the device already. */
const lightened = ({ fields: { image, hazards, ...fields }, ...effect }: Effect): Effect => ({
  ...effect,
  fields,
});

/** Names the first record alone, so that an import of thousands costs a satellite link one line. */
const headline = (first: Effect, effects: Effect[]) => ({
  effects: [{ ...first, fields: {}, was: undefined }],
  more: new Set(effects.flatMap(({ table, id }) => (table === first.table ? id : []))).size - 1,
});

/** The entries with only the effects that were asked for and that the viewer may read. */
export const historyFor = (viewer: Viewer, { ids }: HistoryRequest, entries: HistoryEntry[]) =>
  entries.flatMap((entry): HistoryEntry | [] => {
    const effects = entry.effects.filter(
      ({ table, id, scope }) =>
        (ids?.includes(id) ?? true) && may(viewer, 'read', table, { ...scope, id }),
    );
    const [first] = effects;
    if (!first) return [];
    return { ...entry, ...(ids ? { effects: effects.map(lightened) } : headline(first, effects)) };
  });
