import type { LogEntry, Trip } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

@Entity('trips')
export class TripEntity extends SyncedEntity implements Trip {
  @Column('uuid') vesselId!: string;
  @Column('text') from!: string;
  @Column('text') to!: string;
  @Column('integer', { nullable: true }) personsAboard!: number | null;
  @InstantColumn() startedAt!: string;
  @Column('integer', { nullable: true }) utcOffset!: number | null;
  @Column('text') status!: Trip['status'];
  @InstantColumn({ nullable: true }) closedAt!: string | null;
  @Column('uuid', { nullable: true }) closedBy!: string | null;
  @Column('uuid', { array: true, nullable: true }) seenEntryIds!: string[] | null;
}

@Entity('log_entries')
@Index(['orgId', 'tripId'])
@Index(['orgId', 'amendsId'], { where: '"amendsId" IS NOT NULL' })
export class LogEntryEntity extends SyncedEntity implements LogEntry {
  @Column('uuid') tripId!: string;
  @Column('uuid') vesselId!: string;
  @Column('text') phase!: LogEntry['phase'];
  @InstantColumn() at!: string;
  @Column('integer', { nullable: true }) utcOffset!: number | null;
  @Column('float8', { nullable: true }) lat!: number | null;
  @Column('float8', { nullable: true }) lon!: number | null;
  @Column('float8', { nullable: true }) course!: number | null;
  @Column('float8', { nullable: true }) speedKnots!: number | null;
  @Column('text') weather!: string;
  @Column('integer', { nullable: true }) seaState!: number | null;
  @Column('float8', { nullable: true }) engineHours!: number | null;
  @Column('json') readings!: LogEntry['readings'];
  @Column('text') notes!: string;
  @Column('uuid') authorId!: string;
  @Column('uuid', { nullable: true }) amendsId!: string | null;
  @Column('json', { nullable: true }) afterClosing!: LogEntry['afterClosing'];
}
