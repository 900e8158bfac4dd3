import type { LeadTime, RecordOf, Told } from '@sternlight/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { SyncedEntity } from '../synced.ts';

@Entity('reminder_settings')
export class ReminderSettingsEntity extends SyncedEntity implements RecordOf<'reminderSettings'> {
  @Column('uuid') memberId!: string;
  @Column('integer', { array: true }) leadDays!: LeadTime[];
  @Column('boolean') digest!: boolean;
}

/** Where a member's mail digest stands. It never syncs. */
@Entity('digests')
export class DigestEntity {
  @PrimaryColumn('uuid') orgId!: string;
  @PrimaryColumn('uuid') memberId!: string;
  @Column('date', { nullable: true }) sentOn!: string | null;
  @Column('json') told!: Told;
}
