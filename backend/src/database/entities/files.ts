import type { RecordOf } from '@sternlight/domain';
import { Column, Entity, Index } from 'typeorm';
import { FileOwnerEntity } from '../file-owner.ts';

@Entity('attachments')
@Index(['orgId', 'memberId'])
export class AttachmentEntity extends FileOwnerEntity implements RecordOf<'attachments'> {
  @Column('text') parentTable!: RecordOf<'attachments'>['parentTable'];
  @Column('uuid') parentId!: string;
  @Column('uuid', { nullable: true }) vesselId!: string | null;
  @Column('uuid', { nullable: true }) memberId!: string | null;
}
