import { Column, Index } from 'typeorm';
import { SyncedEntity } from './synced.ts';

/** The columns of a record that owns a file. */
@Index(['orgId', 'fileKey'])
export abstract class FileOwnerEntity extends SyncedEntity {
  @Column('text') fileName!: string;
  @Column('text', { nullable: true }) fileKey!: string | null;
  @Column('text') mime!: string;
  @Column('integer') sizeBytes!: number;
  @Column('uuid') uploadedBy!: string;
}
