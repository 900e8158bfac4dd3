import type { RecordOf } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

@Entity('maintenance_tasks')
export class MaintenanceTaskEntity extends SyncedEntity implements RecordOf<'maintenanceTasks'> {
  @Column('uuid') vesselId!: string;
  @Column('text') title!: string;
  @Column('text') equipment!: string;
  @Column('text') instructions!: string;
  @Column('boolean') critical!: boolean;
  @Column('text', { nullable: true }) engine!: string | null;
  @Column('integer', { nullable: true }) intervalDays!: number | null;
  @Column('integer', { nullable: true }) intervalMonths!: number | null;
  @Column('float8', { nullable: true }) intervalHours!: number | null;
  @Column('integer', { nullable: true }) warnDays!: number | null;
  @Column('float8', { nullable: true }) warnHours!: number | null;
  @Column('date', { nullable: true }) lastDoneAt!: string | null;
  @Column('float8', { nullable: true }) lastDoneHours!: number | null;
  @Column('text', { nullable: true }) lastDoneEngine!: string | null;
}

@Entity('maintenance_completions')
@Index(['orgId', 'taskId', 'doneAt'])
export class MaintenanceCompletionEntity
  extends SyncedEntity
  implements RecordOf<'maintenanceCompletions'>
{
  @Column('uuid') taskId!: string;
  @Column('uuid') vesselId!: string;
  @Column('date') doneAt!: string;
  @Column('float8', { nullable: true }) hours!: number | null;
  @Column('text', { nullable: true }) engine!: string | null;
  @InstantColumn({ nullable: true }) readAt!: string | null;
  @Column('boolean') meterReplaced!: boolean;
  @Column('text') notes!: string;
  @Column('uuid') authorId!: string;
}

@Entity('engine_hours_readings')
@Index(['orgId', 'logEntryId'], { where: '"logEntryId" IS NOT NULL' })
@Index(['orgId', 'vesselId', 'engine', 'hours'])
export class EngineHoursReadingEntity
  extends SyncedEntity
  implements RecordOf<'engineHoursReadings'>
{
  @Column('uuid') vesselId!: string;
  @Column('text') engine!: string;
  @Column('float8') hours!: number;
  @InstantColumn() at!: string;
  @Column('boolean') meterReplaced!: boolean;
  @Column('uuid', { nullable: true }) completionId!: string | null;
  @Column('uuid', { nullable: true }) logEntryId!: string | null;
  @Column('uuid') authorId!: string;
}
