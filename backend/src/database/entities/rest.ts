import type { FieldsOf, PackedEntry, RecordOf, Signature, SplitRule } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

abstract class BerthEntity extends SyncedEntity {
  @Column('uuid') memberId!: string;
  @Column('uuid') vesselId!: string;
}

@Entity('rest_days')
@Index(['orgId', 'memberId', 'date'])
export class RestDayEntity extends BerthEntity implements RecordOf<'restDays'> {
  @Column('date') date!: string;
  @Column('boolean', { array: true, nullable: true }) restCells!: boolean[] | null;
  @Column('boolean') leave!: boolean;
  @Column('boolean') planned!: boolean;
  @Column('text') comment!: string;
  @Column('uuid', { nullable: true }) approvalId!: string | null;
}

@Index(['orgId', 'memberId'])
abstract class RestActEntity extends BerthEntity {
  @InstantColumn() at!: string;
}

abstract class RestCopyEntity extends RestActEntity {
  @Column('text') month!: string;
  @Column('json') days!: FieldsOf<'restApprovals'>['days'];
  @Column('text') splitRule!: SplitRule;
}

@Entity('rest_approvals')
export class RestApprovalEntity extends RestCopyEntity implements RecordOf<'restApprovals'> {
  @Column('json', { nullable: true }) signature!: Signature | null;
  @Column('uuid') authorId!: string;
}

@Entity('rest_signatures')
@Index(['orgId', 'month'])
export class RestSignatureEntity extends RestCopyEntity implements RecordOf<'restSignatures'> {
  @Column('text') name!: string;
  @Column('text') image!: string;
}

abstract class ApprovedDayEntity extends RestActEntity {
  @Column('date') date!: string;
  @Column('uuid') approvalId!: string;
}

@Entity('rest_unlocks')
export class RestUnlockEntity extends ApprovedDayEntity implements RecordOf<'restUnlocks'> {
  @Column('text') reason!: string;
  @Column('uuid') authorId!: string;
}

@Entity('rest_amendments')
export class RestAmendmentEntity extends ApprovedDayEntity implements RecordOf<'restAmendments'> {
  @Column('json') approved!: PackedEntry;
  @Column('json') proposed!: PackedEntry;
  @Column('uuid') editorId!: string;
}

@Entity('rest_decisions')
@Index(['orgId', 'amendmentId'])
export class RestDecisionEntity extends RestActEntity implements RecordOf<'restDecisions'> {
  @Column('uuid') amendmentId!: string;
  @Column('boolean') accepted!: boolean;
  @Column('uuid') authorId!: string;
}

@Entity('rest_patterns')
export class RestPatternEntity extends SyncedEntity implements RecordOf<'restPatterns'> {
  @Column('uuid') memberId!: string;
  @Column('text') name!: string;
  @Column('boolean', { array: true }) restCells!: boolean[];
}
