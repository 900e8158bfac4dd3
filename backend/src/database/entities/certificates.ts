import type { Certificate } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { SyncedEntity } from '../synced.ts';

@Entity('certificates')
@Index(['orgId', 'memberId'])
export class CertificateEntity extends SyncedEntity implements Certificate {
  @Column('uuid') memberId!: string;
  @Column('uuid', { nullable: true }) vesselId!: string | null;
  @Column('text') type!: Certificate['type'];
  @Column('text') title!: string;
  @Column('text') number!: string;
  @Column('text') issuer!: string;
  @Column('date') issuedAt!: string;
  @Column('date', { nullable: true }) expiresAt!: string | null;
  @Column('uuid', { nullable: true }) renewsId!: string | null;
}
