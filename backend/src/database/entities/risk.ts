import type { ListedHazard, RecordOf, RiskSigner } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

abstract class RiskDetailsEntity extends SyncedEntity {
  @Column('uuid') vesselId!: string;
  @Column('text') title!: string;
  @Column('text') activity!: string;
  @Column('date') reviewDue!: string;
  @Column('text') justification!: string;
}

@Entity('risk_assessments')
export class RiskAssessmentEntity
  extends RiskDetailsEntity
  implements RecordOf<'riskAssessments'> {}

@Entity('hazards')
@Index(['orgId', 'assessmentId'])
export class HazardEntity extends SyncedEntity implements RecordOf<'hazards'> {
  @Column('uuid') assessmentId!: string;
  @Column('uuid') vesselId!: string;
  @Column('text') description!: string;
  @Column('integer') likelihood!: number;
  @Column('integer') severity!: number;
  @Column('text') controls!: string;
  @Column('integer') residualLikelihood!: number;
  @Column('integer') residualSeverity!: number;
  @Column('integer') position!: number;
}

@Entity('risk_versions')
@Index(['orgId', 'assessmentId'])
export class RiskVersionEntity extends RiskDetailsEntity implements RecordOf<'riskVersions'> {
  @Column('uuid') assessmentId!: string;
  @Column('uuid', { nullable: true }) followsId!: string | null;
  @Column('json') hazards!: ListedHazard[];
  @Column('uuid') authorId!: string;
  @Column('integer') version!: number;
  @InstantColumn({ nullable: true }) submittedAt!: string | null;
  @Column('boolean') overtaken!: boolean;
}

@Index(['orgId', 'versionId'])
abstract class RiskDecisionEntity extends SyncedEntity {
  @Column('uuid') versionId!: string;
  @Column('uuid') vesselId!: string;
  @Column('text') role!: RiskSigner;
  @InstantColumn() at!: string;
}

@Entity('risk_signatures')
export class RiskSignatureEntity extends RiskDecisionEntity implements RecordOf<'riskSignatures'> {
  @Column('uuid') memberId!: string;
  @Column('text') name!: string;
  @Column('text') image!: string;
}

@Entity('risk_send_backs')
export class RiskSendBackEntity extends RiskDecisionEntity implements RecordOf<'riskSendBacks'> {
  @Column('text') comment!: string;
  @Column('uuid') authorId!: string;
}
