import type { Query, RecordOf, RecordSource, Table } from '@sternlight/domain';
import type { Database } from './database';
import { Inbox, type Position } from './repositories/inbox';
import { Outbox } from './repositories/outbox';
import { selectRecords } from './select';

/** One member's share of the device's database. A tablet holds one for each person who uses it. */
export interface Replica extends RecordSource {
  memberId: string;
  inbox: Inbox;
  outbox: Outbox;
}

/** Whether a whole pull has finished. */
export const isComplete = ({ cursor, needsSweep }: Position) => cursor !== '' && !needsSweep;

export async function openReplica(
  database: Database,
  memberId: string,
  newId: () => string,
): Promise<Replica> {
  await database.write([
    {
      sql: 'INSERT INTO viewers (memberId, deviceId) VALUES (?, ?) ON CONFLICT DO NOTHING',
      params: [memberId, newId()],
    },
  ]);
  const [viewer] = await database.read<{ slot: number }>({
    sql: 'SELECT slot FROM viewers WHERE memberId = ?',
    params: [memberId],
  });
  if (!viewer) throw new Error('This member has no place in the database.');

  return {
    memberId,
    inbox: new Inbox(database, viewer.slot, memberId),
    outbox: new Outbox(database, viewer.slot, memberId),
    async find<T extends Table>(table: T, query: Query<RecordOf<T>> = {}) {
      const [found] = await database.read<{ list: string }>(
        selectRecords(viewer.slot, table, query as Query),
      );
      return JSON.parse(found?.list ?? '[]') as RecordOf<T>[];
    },
  };
}
