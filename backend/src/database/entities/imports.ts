import type { RecordOf } from '@sternlight/domain';
import { Column, Entity } from 'typeorm';
import { InstantColumn, SyncedEntity } from '../synced.ts';

type ImportPart = RecordOf<'importParts'>;

@Entity('import_parts')
export class ImportPartEntity extends SyncedEntity implements ImportPart {
  @Column('uuid') importId!: string;
  @Column('text') parentTable!: ImportPart['parentTable'];
  @Column('uuid', { nullable: true }) vesselId!: string | null;
  @Column('uuid', { nullable: true }) memberId!: string | null;
  @Column('text') fileName!: string;
  @InstantColumn() at!: string;
  @Column('uuid') authorId!: string;
  @Column('json') entries!: ImportPart['entries'];
  @Column('integer') leftOut!: number;
  @Column('boolean') undone!: boolean;
  @Column('json') keptIds!: string[];
}
