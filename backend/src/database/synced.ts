import type { RecordMeta } from '@sternlight/domain';
import { Column, Index, PrimaryColumn, type ColumnOptions } from 'typeorm';

/** A moment in time, which the domain knows as ISO text. */
export const InstantColumn = (options: ColumnOptions = {}) =>
  Column('timestamptz', {
    ...options,
    transformer: {
      to: (value: string | null) => value,
      from: (value: Date | null) => value?.toISOString() ?? null,
    },
  });

/** What the table of every record kind holds beside the kind's own fields. */
@Index(['orgId', 'seq'])
export abstract class SyncedEntity implements RecordMeta {
  /** It leads the key, so that one comparison tells two rows apart. */
  @PrimaryColumn('uuid') id!: string;
  /** Part of the key, so that an id chosen in one organisation can never touch another's record. */
  @PrimaryColumn('uuid') orgId!: string;
  /** The record's number from its organisation's counter, given anew at each write. */
  @Column('bigint') seq!: string;
  @Column('json') stamps!: Record<string, number>;
  @InstantColumn() updatedAt!: string;
  @Column('uuid') updatedBy!: string;
  @Column('boolean') deleted!: boolean;
}
