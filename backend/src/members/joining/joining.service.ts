import { Injectable } from '@nestjs/common';
import type { AcceptInviteRequest, InvitePreview, Session } from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import { AccountsRepository } from '../../auth/accounts/accounts.repository.ts';
import { EnrolmentService } from '../../auth/sign-in/enrolment.service.ts';
import { ApiError } from '../../core/errors.ts';
import { LimitsService } from '../../limits/limits.service.ts';
import { limitOn } from '../../limits/limits.ts';
import { InvitesRepository } from '../invites/invites.repository.ts';
import { InvitesService } from '../invites/invites.service.ts';
import { MembersRepository } from '../members.repository.ts';

const noSuchInvite = () =>
  new ApiError('bad_code', {
    field: 'code',
    message:
      'This invite code is wrong, used or expired. Sign in if you have joined already, or ask your fleet manager for a new one.',
  });

/** An invite, from the side of the person who holds its code. */
@Injectable()
export class JoiningService {
  constructor(
    private readonly inviteRows: InvitesRepository,
    private readonly invites: InvitesService,
    private readonly fleet: MembersRepository,
    private readonly accounts: AccountsRepository,
    private readonly enrolment: EnrolmentService,
    private readonly limits: LimitsService,
  ) {}

  async preview(code: string, ip: string): Promise<InvitePreview> {
    const { orgId, email, role } = await this.inviteOf(code, ip);
    return {
      email,
      role,
      organisationName: await this.fleet.organisationName(orgId),
      hasAccount: (await this.accounts.find(email)) !== null,
    };
  }

  async accept({ code, ...applicant }: AcceptInviteRequest, ip: string): Promise<Session> {
    const invite = await this.inviteOf(code, ip);
    const { orgId, email, role, rank, vesselIds, canLog, codeHash } = invite;
    const claim = async (transaction: EntityManager) => {
      if (!(await this.inviteRows.within(transaction).remove({ codeHash }))) throw noSuchInvite();
    };
    return this.enrolment.enrol(
      { ...applicant, email },
      { orgId, standing: { role, rank, vesselIds, canLog }, addressProven: invite.mailed, claim },
      ip,
    );
  }

  private async inviteOf(code: string, ip: string) {
    const attempt = () => this.invites.findOpen(code);
    const invite = await this.limits.guess(limitOn.wrongGuesses(ip), attempt);
    if (!invite) throw noSuchInvite();
    return invite;
  }
}
