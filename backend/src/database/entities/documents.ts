import type { DocumentCategory, RecordOf } from '@sternlight/domain';
import { Column, Entity } from 'typeorm';
import { FileOwnerEntity } from '../file-owner.ts';
import { InstantColumn } from '../synced.ts';

@Entity('documents')
export class DocumentEntity extends FileOwnerEntity implements RecordOf<'documents'> {
  @Column('uuid', { nullable: true }) vesselId!: string | null;
  @Column('text') title!: string;
  @Column('text') category!: DocumentCategory;
  @Column('text', { array: true }) tags!: string[];
  @Column('date', { nullable: true }) expiresAt!: string | null;
  @Column('date', { nullable: true }) nextSurveyAt!: string | null;
  @Column('uuid', { nullable: true }) originalId!: string | null;
  @Column('integer') revision!: number;
  @InstantColumn() uploadedAt!: string;
}
