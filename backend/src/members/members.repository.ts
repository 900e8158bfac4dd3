import { Injectable } from '@nestjs/common';
import type { MemberEmail } from '@sternlight/domain';
import { In } from 'typeorm';
import { AccountEntity } from '../database/entities/accounts.ts';
import { MemberEntity, OrganisationEntity, VesselEntity } from '../database/entities/fleet.ts';
import { Repository } from '../database/repository.ts';

@Injectable()
export class MembersRepository extends Repository {
  listEmails(orgId: string) {
    return this.withAccounts(orgId)
      .select('member.id', 'memberId')
      .addSelect('account.email', 'email')
      .addSelect('account.confirmedAt IS NOT NULL', 'confirmed')
      .orderBy('account.email')
      .getRawMany<MemberEmail>();
  }

  findByEmail(orgId: string, email: string) {
    return this.withAccounts(orgId).andWhere('account.email = :email', { email }).getOne();
  }

  findAll(orgId: string, ids: string[]) {
    return this.manager.findBy(MemberEntity, { orgId, id: In(ids) });
  }

  async organisationName(orgId: string): Promise<string> {
    return (await this.manager.findOneByOrFail(OrganisationEntity, { orgId, id: orgId })).name;
  }

  countVessels(orgId: string, ids: string[]) {
    return this.manager.countBy(VesselEntity, { orgId, id: In(ids) });
  }

  private withAccounts(orgId: string) {
    return this.manager
      .createQueryBuilder(MemberEntity, 'member')
      .innerJoin(AccountEntity, 'account', 'account.id = member.userId')
      .where({ orgId });
  }
}
