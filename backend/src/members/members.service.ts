import { Injectable } from '@nestjs/common';
import { may, type MemberEmail, type Person } from '@sternlight/domain';
import { MembershipsRepository } from '../auth/accounts/memberships.repository.ts';
import type { Caller } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { MembersRepository } from './members.repository.ts';

const managesMembers = (me: Person) => may({ me, members: new Map() }, 'edit', 'members');

@Injectable()
export class MembersService {
  constructor(
    private readonly members: MembersRepository,
    private readonly memberships: MembershipsRepository,
  ) {}

  /** The caller, if they may manage members now. */
  async requireManager(caller: Caller) {
    const member = await this.memberships.requireActive(caller);
    if (!managesMembers(member)) throw new ApiError('not_permitted');
    return member;
  }

  /** Those of `memberIds` who may manage members now. */
  async managersAmong(orgId: string, memberIds: string[]): Promise<Set<string>> {
    const members = await this.members.findAll(orgId, [...new Set(memberIds)]);
    return new Set(members.filter(managesMembers).map(({ id }) => id));
  }

  async emails(caller: Caller): Promise<MemberEmail[]> {
    await this.requireManager(caller);
    return this.members.listEmails(caller.orgId);
  }
}
