import type { HoldReason, OperationResult, Upload } from '@sternlight/domain';
import { Column, Entity, Generated, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../synced.ts';

/** An organisation's counter. Every write locks this row, so numbers commit in order. */
@Entity('ledgers')
export class LedgerEntity {
  @PrimaryColumn('uuid') orgId!: string;
  @Column('bigint') head!: string;
  /** The server's time at the last write, below which no later stamp is capped. */
  @Column('timestamptz') clock!: Date;
  @Column('text') mark!: string;
}

/** Every mark ever given out. A device that echoes another has seen writes that a restore undid. */
@Entity('marks')
export class MarkEntity {
  @PrimaryColumn('uuid') orgId!: string;
  @PrimaryColumn('text') mark!: string;
}

/** An operation's answer, for when it is sent again, and its content if it is held. */
@Entity('operations')
@Index(['orgId', 'arrival'], { where: '"handedIn"' })
export class OperationEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('text') opId!: string;
  @Column('uuid') orgId!: string;
  @Column('bigint') @Generated('increment') arrival!: string;
  @InstantColumn() stamp!: string;
  @InstantColumn() receivedAt!: string;
  @Column('text') outcome!: OperationResult['outcome'];
  @Column('text', { nullable: true }) reason!: HoldReason | null;
  /** JSON kept as text, like `changes`: `jsonb` refuses a NUL, and held work may contain one. */
  @Column('text', { nullable: true }) problems!: string | null;
  @Column('text', { nullable: true }) changes!: string | null;
  @Column('boolean') handedIn!: boolean;
  /** The fleet manager who accepted or declined it, if it was handed in. */
  @Column('uuid', { nullable: true }) decidedBy!: string | null;
}

/** The answers to a long run of applied operations, in place of their rows in `operations`. */
@Entity('receipts')
export class ReceiptEntity {
  @PrimaryColumn('uuid') memberId!: string;
  /** The greatest of their ids. This collation sorts them as JavaScript does. */
  @PrimaryColumn('text', { collation: 'C' }) lastOpId!: string;
  /** A JSON list of `[opId, stamp]`. */
  @Column('text') stamps!: string;
}

/** What a run of operations did, that one member made on one vessel and that arrived together. */
@Entity('history')
@Index(['orgId', 'vesselId', 'stamp'])
@Index(['recordIds'], { type: 'gin' })
export class HistoryEntity {
  @PrimaryColumn('bigint') @Generated('increment') arrival!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') memberId!: string;
  @Column('uuid', { nullable: true }) vesselId!: string | null;
  /** The latest among them. */
  @InstantColumn() stamp!: string;
  @InstantColumn() receivedAt!: string;
  @Column('uuid', { array: true }) recordIds!: string[];
  /** A JSON list of `{ at, effects }`, one for each operation. */
  @Column('text') entries!: string;
}

@Entity('contacts')
export class ContactEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @InstantColumn() syncedAt!: string;
}

@Entity('devices')
export class DeviceEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('text') deviceId!: string;
  @Column('timestamptz') lastStamp!: Date;
}

@Entity('uploads')
export class UploadEntity implements Upload {
  @PrimaryColumn('text') fileKey!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') memberId!: string;
  @Column('text') mime!: string;
  @Column('integer') sizeBytes!: number;
  @InstantColumn() uploadedAt!: string;
}
