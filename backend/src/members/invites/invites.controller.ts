import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import {
  field,
  inviteRequest,
  issuedInviteReply,
  pendingInvitesReply,
  type InviteRequest,
} from '@sternlight/domain';
import { Answers } from '../../core/answers.ts';
import { Caller } from '../../core/caller.ts';
import { InvitesService } from './invites.service.ts';

@Controller('invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post()
  @Answers(201, 'Invite someone by email', issuedInviteReply)
  invite(@Caller() caller: Caller, @Body({ schema: inviteRequest }) request: InviteRequest) {
    return this.invites.invite(caller, request);
  }

  @Get()
  @Answers(200, 'List the invites not yet accepted', pendingInvitesReply)
  list(@Caller() caller: Caller) {
    return this.invites.list(caller);
  }

  @Post(':id/resend')
  @Answers(200, 'Send an invite again, with a new code', issuedInviteReply)
  resend(@Caller() caller: Caller, @Param('id', { schema: field.id }) id: string) {
    return this.invites.resend(caller, id);
  }

  @Delete(':id')
  @Answers(204, 'Revoke an invite')
  revoke(@Caller() caller: Caller, @Param('id', { schema: field.id }) id: string) {
    return this.invites.revoke(caller, id);
  }
}
