import type { Member, Organisation, Vessel } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

@Entity('organisations')
export class OrganisationEntity extends SyncedEntity implements Organisation {
  @Column('text') name!: string;
  @InstantColumn() createdAt!: string;
}

@Entity('members')
@Index(['userId'])
@Index('one_active_membership', ['userId'], { unique: true, where: 'active' })
export class MemberEntity extends SyncedEntity implements Member {
  @Column('uuid') userId!: string;
  @Column('text') displayName!: string;
  @Column('text') role!: Member['role'];
  @Column('text') rank!: string;
  @Column('boolean') watchkeeper!: boolean;
  @Column('uuid', { array: true }) vesselIds!: string[];
  @Column('boolean') canLog!: boolean;
  @Column('boolean') active!: boolean;
}

@Entity('vessels')
export class VesselEntity extends SyncedEntity implements Vessel {
  @Column('text') name!: string;
  @Column('text', { nullable: true }) imo!: string | null;
  @Column('text') type!: Vessel['type'];
  @Column('text') flag!: string;
  @Column('text', { array: true }) engines!: string[];
  @Column('jsonb') formerEngines!: Vessel['formerEngines'];
  @Column('text') splitRule!: Vessel['splitRule'];
  @Column('text') governingLaw!: string;
  @Column('boolean') archived!: boolean;
}
