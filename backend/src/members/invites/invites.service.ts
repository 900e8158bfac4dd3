import { Injectable } from '@nestjs/common';
import {
  INVITE_CODE_LENGTH,
  MAIL_LINK_PATHS,
  pendingInvitesReply,
  type InviteRequest,
  type IssuedInvite,
  type PendingInvite,
} from '@sternlight/domain';
import { addDays } from 'date-fns/addDays';
import { grouped, randomCode } from '../../auth/codes.ts';
import type { Caller } from '../../core/caller.ts';
import { ApiError } from '../../core/errors.ts';
import { SigningSecret } from '../../core/signing-secret.ts';
import { Site } from '../../core/site.ts';
import type { InviteEntity } from '../../database/entities/accounts.ts';
import type { MemberEntity } from '../../database/entities/fleet.ts';
import { LimitsService } from '../../limits/limits.service.ts';
import { limitOn } from '../../limits/limits.ts';
import { MailService } from '../../mail/mail.service.ts';
import { MembersRepository } from '../members.repository.ts';
import { MembersService } from '../members.service.ts';
import { inviteLetter } from './invite-letter.ts';
import { InvitesRepository, type Dispatch } from './invites.repository.ts';

const LIFETIME_DAYS = 14;
/** Crockford's base 32, which leaves out the letters that are misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** An invite lapses with its sender's rights, so that a dismissed manager keeps no way back in. */
const isOpen = ({ expiresAt, sentBy }: InviteEntity, managers: Set<string>) =>
  expiresAt > new Date() && managers.has(sentBy);

@Injectable()
export class InvitesService {
  constructor(
    private readonly invites: InvitesRepository,
    private readonly fleet: MembersRepository,
    private readonly members: MembersService,
    private readonly limits: LimitsService,
    private readonly mail: MailService,
    private readonly secret: SigningSecret,
    private readonly site: Site,
  ) {}

  async invite(caller: Caller, request: InviteRequest): Promise<IssuedInvite> {
    const sender = await this.members.requireManager(caller);
    const { orgId } = caller;
    const vesselIds = [...new Set(request.vesselIds)];
    if ((await this.fleet.countVessels(orgId, vesselIds)) < vesselIds.length) {
      const message = 'The server does not have one of these vessels yet. Sync, then try again.';
      throw new ApiError('invalid', { field: 'vesselIds', message });
    }
    return this.dispatch(sender, request, (dispatch) =>
      this.invites.put({ ...request, orgId, vesselIds, ...dispatch }),
    );
  }

  /** Only a hash of the earlier code was kept, so a new code takes its place. */
  async resend(caller: Caller, id: string): Promise<IssuedInvite> {
    const sender = await this.members.requireManager(caller);
    const invite = await this.invites.find({ orgId: caller.orgId, id });
    if (!invite) throw new ApiError('not_found');
    return this.dispatch(sender, invite, async (dispatch) => {
      if (!(await this.invites.update(invite.codeHash, dispatch))) throw new ApiError('not_found');
      return id;
    });
  }

  async revoke(caller: Caller, id: string): Promise<void> {
    const { orgId } = await this.members.requireManager(caller);
    if (!(await this.invites.remove({ orgId, id }))) throw new ApiError('not_found');
  }

  async list(caller: Caller): Promise<PendingInvite[]> {
    const { orgId } = await this.members.requireManager(caller);
    const invites = await this.invites.list(orgId);
    const senders = invites.map(({ sentBy }) => sentBy);
    const managers = await this.members.managersAmong(orgId, senders);
    return pendingInvitesReply.parse(
      invites.map((invite) => ({
        ...invite,
        sentAt: invite.sentAt.toISOString(),
        expiresAt: invite.expiresAt.toISOString(),
        expired: !isOpen(invite, managers),
      })),
    );
  }

  async findOpen(code: string): Promise<InviteEntity | null> {
    const invite = await this.invites.find({ codeHash: this.hash(code) });
    if (!invite) return null;
    const managers = await this.members.managersAmong(invite.orgId, [invite.sentBy]);
    return isOpen(invite, managers) ? invite : null;
  }

  /** Makes a code, has `store` keep it, and mails it. The sender sees it only if that fails. */
  private async dispatch(
    sender: MemberEntity,
    { email, role }: InviteRequest,
    store: (dispatch: Dispatch) => Promise<string>,
  ): Promise<IssuedInvite> {
    await this.refuseMember(sender.orgId, email);
    await this.limits.spend(limitOn.invites(sender.orgId, email));

    const bareCode = randomCode(ALPHABET, INVITE_CODE_LENGTH);
    const codeHash = this.hash(bareCode);
    const sentAt = new Date();
    const expiresAt = addDays(sentAt, LIFETIME_DAYS);
    const id = await store({ codeHash, mailed: false, sentBy: sender.id, sentAt, expiresAt });

    const code = grouped(bareCode, '-');
    const letter = inviteLetter({
      sender: sender.displayName,
      organisation: await this.fleet.organisationName(sender.orgId),
      role,
      url: this.site.link(MAIL_LINK_PATHS.join, { code }),
      code,
      days: LIFETIME_DAYS,
    });
    const mailed = await this.mail.trySend(email, letter);
    if (mailed) await this.invites.update(codeHash, { mailed });
    return { id, expiresAt: expiresAt.toISOString(), ...(!mailed && { code }) };
  }

  /** A second membership would split one person's certificates and hours of rest in two. */
  private async refuseMember(orgId: string, email: string): Promise<void> {
    const member = await this.fleet.findByEmail(orgId, email);
    if (!member) return;
    const message = member.active
      ? `${member.displayName} is already a member.`
      : `${member.displayName} is a deactivated member. Reactivate them instead.`;
    throw new ApiError('already_member', { field: 'email', message });
  }

  private hash(code: string): string {
    return this.secret.digest('invite', code);
  }
}
