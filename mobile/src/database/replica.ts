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
  /** Waits while one `find` leads to another, so that a screen's question has its whole answer. */
  lull(): Promise<void>;
}

/** Enough for any one screen. A reader that never stops must not stop the sync. */
const MOST_STEPS = 20;

/** Whether a whole pull has finished. */
export const isComplete = ({ cursor, needsSweep }: Position) => cursor !== '' && !needsSweep;

/** Writes only for a member who is new to the device, so that a full device still opens. */
async function slotOf(database: Database, memberId: string, newId: () => string): Promise<number> {
  const [viewer] = await database.read<{ slot: number }>({
    sql: 'SELECT slot FROM viewers WHERE memberId = ?',
    params: [memberId],
  });
  if (viewer) return viewer.slot;
  await database.write([
    {
      sql: 'INSERT INTO viewers (memberId, deviceId) VALUES (?, ?) ON CONFLICT DO NOTHING',
      params: [memberId, newId()],
    },
  ]);
  return slotOf(database, memberId, newId);
}

export async function openReplica(
  database: Database,
  memberId: string,
  newId: () => string,
): Promise<Replica> {
  const slot = await slotOf(database, memberId, newId);
  let finds = 0;
  return {
    memberId,
    inbox: new Inbox(database, slot, memberId),
    outbox: new Outbox(database, slot, memberId),
    async find<T extends Table>(table: T, query: Query<RecordOf<T>> = {}) {
      finds++;
      const [found] = await database.read<{ list: string }>(selectRecords(slot, table, query));
      return JSON.parse(found?.list ?? '[]') as RecordOf<T>[];
    },
    async lull() {
      for (let steps = 0, seen = -1; seen !== finds && steps < MOST_STEPS; steps++) {
        seen = finds;
        await database.read({ sql: 'SELECT 1' });
      }
    },
  };
}
