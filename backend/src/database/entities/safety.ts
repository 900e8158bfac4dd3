import type { FaultLog, SafetyItem, SafetyService } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

@Entity('safety_items')
export class SafetyItemEntity extends SyncedEntity implements SafetyItem {
  @Column('uuid') vesselId!: string;
  @Column('text') name!: string;
  @Column('text') category!: string;
  @Column('text') location!: string;
  @Column('text', { nullable: true }) serial!: string | null;
  @Column('date', { nullable: true }) expiresAt!: string | null;
  @Column('integer', { nullable: true }) serviceMonths!: number | null;
  @Column('date', { nullable: true }) lastServicedAt!: string | null;
  @Column('text') notes!: string;
}

@Entity('safety_services')
@Index(['orgId', 'itemId', 'doneAt'])
export class SafetyServiceEntity extends SyncedEntity implements SafetyService {
  @Column('uuid') itemId!: string;
  @Column('uuid') vesselId!: string;
  @Column('text') work!: SafetyService['work'];
  @Column('date') doneAt!: string;
  @Column('text') provider!: string;
  @Column('text') notes!: string;
  @Column('date', { nullable: true }) expiresAt!: string | null;
  @Column('text', { nullable: true }) serial!: string | null;
  @Column('date', { nullable: true }) formerExpiresAt!: string | null;
  @Column('text', { nullable: true }) formerSerial!: string | null;
  @Column('uuid') authorId!: string;
}

@Entity('fault_logs')
@Index(['orgId', 'vesselId', 'status'])
export class FaultLogEntity extends SyncedEntity implements FaultLog {
  @Column('uuid') vesselId!: string;
  @Column('uuid', { nullable: true }) itemId!: string | null;
  @Column('text') equipment!: string;
  @Column('text') description!: string;
  @Column('text') severity!: FaultLog['severity'];
  @InstantColumn() openedAt!: string;
  @Column('text') status!: FaultLog['status'];
  @Column('text', { nullable: true }) resolution!: string | null;
  @InstantColumn({ nullable: true }) closedAt!: string | null;
  @Column('uuid', { nullable: true }) closedById!: string | null;
  @Column('uuid') authorId!: string;
}
