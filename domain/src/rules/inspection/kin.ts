import type { Query, RecordSource } from '../../records/query.ts';
import { kindOf, type RecordMeta, type RecordOf, type Table } from '../../records/registry.ts';
import { MOST_HISTORY_IDS } from '../../sync/history.ts';
import { ascending } from '../collections.ts';
import { revisionsOf } from '../documents/revisions.ts';
import { monthOf } from '../rest/dates.ts';
import { readAmendments } from '../rest/read.ts';

type KinReader = (source: RecordSource, id: string) => Promise<RecordMeta[]>;

/** The records of these tables that lie under a record. Name a parent's table before its child's. */
const beneath =
  (...tables: Table[]): KinReader =>
  async (source, id) => {
    let kin: RecordMeta[] = [];
    for (const table of tables) {
      const parents = { [kindOf(table).parent?.field ?? '']: [id, ...kin.map((each) => each.id)] };
      const where = parents as Query<RecordOf<Table>>['where'];
      kin = kin.concat(await source.find(table, { where, withDeleted: true }));
    }
    return kin;
  };

const addenda: KinReader = async (source, id) => {
  const [entry] = await source.find('logEntries', { where: { id }, withDeleted: true });
  const where = { tripId: entry?.tripId, amendsId: id };
  return entry ? source.find('logEntries', { where, withDeleted: true }) : [];
};

const revisions: KinReader = async (source, id) => {
  const [document] = await source.find('documents', { where: { id }, withDeleted: true });
  return document ? revisionsOf(source, document) : [];
};

const rulings: KinReader = async (source, id) => {
  const [day] = await source.find('restDays', { where: { id } });
  if (!day) return [];
  const { vesselId, memberId, date } = day;
  const thatDay = { where: { vesselId, memberId, date } };
  const [approvals, unlocks, amendments] = await Promise.all([
    source.find('restApprovals', { where: { vesselId, memberId, month: monthOf(date) } }),
    source.find('restUnlocks', thatDay),
    readAmendments(source, thatDay),
  ]);
  return [
    ...approvals.filter(({ days }) => days.some((seen) => seen.date === date)),
    ...unlocks,
    ...amendments,
    ...amendments.flatMap(({ decision }) => decision ?? []),
  ];
};

/** What people think of as part of a record, although it is stored apart. */
const KIN: Partial<Record<Table, KinReader>> = {
  certificates: beneath('attachments'),
  documents: revisions,
  drillRecords: beneath('drillSignatures'),
  drillTypes: beneath('drillRecords'),
  faultLogs: beneath('attachments'),
  logEntries: addenda,
  maintenanceTasks: beneath('maintenanceCompletions'),
  restDays: rulings,
  riskAssessments: beneath('hazards', 'riskVersions', 'riskSignatures', 'riskSendBacks'),
  safetyItems: beneath('safetyServices'),
  trips: beneath('logEntries'),
};

/** The ids whose changes make up a record's history: its own, and those of its newest parts. */
export async function historyIdsOf(source: RecordSource, table: Table, id: string) {
  const kin = (await KIN[table]?.(source, id)) ?? [];
  kin.sort((a, b) => ascending(b.updatedAt, a.updatedAt));
  const all = [...new Set([id, ...kin.map((each) => each.id)])];
  return { ids: all.slice(0, MOST_HISTORY_IDS).sort(), partial: all.length > MOST_HISTORY_IDS };
}
