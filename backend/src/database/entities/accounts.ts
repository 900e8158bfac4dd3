import type { InviteRequest, Role } from '@sternlight/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';

/** A person's sign-in. Members point at it with `userId`; it never syncs. */
@Entity('accounts')
export class AccountEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text', { unique: true }) email!: string;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  /** When a mailed code first proved the address. */
  @Column('timestamptz', { nullable: true }) confirmedAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}

/** One signed-in device. Ending a session deletes its row. */
@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Index() @ForeignKey(() => AccountEntity) @Column('uuid') accountId!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') memberId!: string;
  /** The number of the newest refresh token handed out. */
  @Column('integer') generation!: number;
  @Column('text', { nullable: true }) deviceName!: string | null;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') lastUsedAt!: Date;
}

/** The link and the code of one mail, either of which proves its address once. */
@Entity('challenges')
@Index(['email', 'purpose'])
export class ChallengeEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') purpose!: string;
  @Column('text', { unique: true }) tokenHash!: string;
  @Column('text') codeHash!: string;
  /** How many codes have been typed against it. */
  @Column('integer') attempts!: number;
  @Column('timestamptz') expiresAt!: Date;
}

/** An invite that has been neither accepted nor revoked. */
@Entity('invites')
@Unique(['orgId', 'email'])
export class InviteEntity implements InviteRequest {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('text') email!: string;
  @Column('text') role!: Role;
  @Column('text') rank!: string;
  @Column('uuid', { array: true }) vesselIds!: string[];
  @Column('boolean') canLog!: boolean;
  @Column('text', { unique: true }) codeHash!: string;
  /** The code went by mail and was shown to nobody, so it proves the address. */
  @Column('boolean') mailed!: boolean;
  @Column('uuid') sentBy!: string;
  @Column('timestamptz') sentAt!: Date;
  @Column('timestamptz') expiresAt!: Date;
}
