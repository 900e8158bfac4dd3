import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { LessThan, LessThanOrEqual, MoreThan } from 'typeorm';
import { ChallengeEntity } from '../../database/entities/accounts.ts';
import { Repository } from '../../database/repository.ts';

const ATTEMPTS_PER_CODE = 5;

@Injectable()
export class ChallengesRepository extends Repository {
  private readonly rows = this.manager.getRepository(ChallengeEntity);

  async add(challenge: Omit<ChallengeEntity, 'id' | 'attempts'>): Promise<void> {
    await this.rows.insert({ ...challenge, attempts: 0 });
  }

  /** A link cannot be guessed, so wrong codes never spoil it. */
  findByToken(purpose: string, tokenHash: string) {
    return this.rows.findOneBy({ purpose, tokenHash, expiresAt: MoreThan(new Date()) });
  }

  /** Uses up one attempt of every code that the address has open. */
  async tryCode(purpose: string, email: string, codeHash: string) {
    const tried = await this.rows
      .createQueryBuilder()
      .update({ attempts: () => 'attempts + 1' })
      .where({ email, purpose, expiresAt: MoreThan(new Date()) })
      .andWhere({ attempts: LessThan(ATTEMPTS_PER_CODE) })
      .returning('*')
      .execute();
    return (tried.raw as ChallengeEntity[]).find((open) => open.codeHash === codeHash) ?? null;
  }

  /** Uses it up, with the others mailed for the same purpose. False if someone else just did. */
  async consume({ id, email, purpose }: ChallengeEntity): Promise<boolean> {
    const gone = await this.rows
      .createQueryBuilder()
      .delete()
      .where({ email, purpose })
      .returning('id')
      .execute();
    return (gone.raw as { id: string }[]).some((challenge) => challenge.id === id);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async sweep(): Promise<void> {
    await this.rows.delete({ expiresAt: LessThanOrEqual(new Date()) });
  }
}
