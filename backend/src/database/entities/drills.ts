import type { DrillRecord, DrillSignature, DrillType } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

@Entity('drill_types')
export class DrillTypeEntity extends SyncedEntity implements DrillType {
  @Column('uuid') vesselId!: string;
  @Column('text') name!: string;
  @Column('integer') intervalDays!: number;
  @Column('date') nextDueAt!: string;
  @Column('text', { nullable: true }) muster!: DrillType['muster'];
  @Column('text') source!: string;
}

@Entity('drill_records')
@Index(['orgId', 'drillTypeId', 'at'])
export class DrillRecordEntity extends SyncedEntity implements DrillRecord {
  @Column('uuid') drillTypeId!: string;
  @Column('uuid') vesselId!: string;
  @InstantColumn() at!: string;
  @Column('integer', { nullable: true }) utcOffset!: number | null;
  @Column('integer') durationMin!: number;
  @Column('json') attendeeIds!: string[];
  @Column('text') scenario!: string;
  @Column('text') notes!: string;
  @Column('uuid') authorId!: string;
}

@Entity('drill_signatures')
@Index(['orgId', 'drillRecordId'])
export class DrillSignatureEntity extends SyncedEntity implements DrillSignature {
  @Column('uuid') drillRecordId!: string;
  @Column('uuid') vesselId!: string;
  @Column('uuid') memberId!: string;
  @Column('text') name!: string;
  @Column('text') image!: string;
  @InstantColumn() at!: string;
}
