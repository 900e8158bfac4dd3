import { Body, Controller, Ip, Post, UseGuards, UseInterceptors } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import {
  acceptInviteRequest,
  inviteCodeRequest,
  invitePreviewReply,
  sessionReply,
  type AcceptInviteRequest,
  type InviteCodeRequest,
} from '@sternlight/domain';
import { SessionCookie } from '../../auth/sessions/session-cookie.ts';
import { Answers } from '../../core/answers.ts';
import { Public } from '../../core/caller.ts';
import { JoiningService } from './joining.service.ts';

@Public()
@UseGuards(ThrottlerGuard)
@UseInterceptors(SessionCookie)
@Controller('auth')
export class JoiningController {
  constructor(private readonly joining: JoiningService) {}

  @Post('preview-invite')
  @Answers(200, 'See what an invite code leads to, without using it', invitePreviewReply)
  preview(@Body({ schema: inviteCodeRequest }) { code }: InviteCodeRequest, @Ip() ip: string) {
    return this.joining.preview(code, ip);
  }

  @Post('accept-invite')
  @Answers(201, 'Join an organisation with an invite code', sessionReply)
  accept(@Body({ schema: acceptInviteRequest }) request: AcceptInviteRequest, @Ip() ip: string) {
    return this.joining.accept(request, ip);
  }
}
