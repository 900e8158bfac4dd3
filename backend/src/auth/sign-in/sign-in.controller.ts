import { Body, Controller, Ip, Post, UseGuards, UseInterceptors } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import {
  emailRequest,
  logInRequest,
  redeemMagicLinkRequest,
  redemptionReply,
  resetPasswordRequest,
  sessionReply,
  signUpRequest,
  type EmailRequest,
  type LogInRequest,
  type RedeemMagicLinkRequest,
  type ResetPasswordRequest,
  type SignUpRequest,
} from '@sternlight/domain';
import { Answers } from '../../core/answers.ts';
import { Public } from '../../core/caller.ts';
import { SessionCookie } from '../sessions/session-cookie.ts';
import { EnrolmentService } from './enrolment.service.ts';
import { SignInService } from './sign-in.service.ts';

@Public()
@UseGuards(ThrottlerGuard)
@UseInterceptors(SessionCookie)
@Controller('auth')
export class SignInController {
  constructor(
    private readonly enrolment: EnrolmentService,
    private readonly signIn: SignInService,
  ) {}

  @Post('signup')
  @Answers(201, 'Create an organisation and become its fleet manager', sessionReply)
  signUp(@Body({ schema: signUpRequest }) request: SignUpRequest, @Ip() ip: string) {
    return this.enrolment.signUp(request, ip);
  }

  @Post('login')
  @Answers(200, 'Sign in with a password', sessionReply)
  logIn(@Body({ schema: logInRequest }) request: LogInRequest, @Ip() ip: string) {
    return this.signIn.withPassword(request, ip);
  }

  @Post('magic-link')
  @Answers(204, 'Mail a sign-in link and code')
  sendMagicLink(@Body({ schema: emailRequest }) { email }: EmailRequest, @Ip() ip: string) {
    return this.signIn.sendMagicLink(email, ip);
  }

  @Post('magic-link/redeem')
  @Answers(200, 'Sign in with a mailed link or code', redemptionReply)
  redeemMagicLink(
    @Body({ schema: redeemMagicLinkRequest }) request: RedeemMagicLinkRequest,
    @Ip() ip: string,
  ) {
    return this.signIn.redeemMagicLink(request, ip);
  }

  @Post('forgot-password')
  @Answers(204, 'Mail a link and code for choosing a new password')
  sendReset(@Body({ schema: emailRequest }) { email }: EmailRequest, @Ip() ip: string) {
    return this.signIn.sendReset(email, ip);
  }

  @Post('reset-password')
  @Answers(200, 'Choose a new password with a mailed link or code, and sign in', redemptionReply)
  resetPassword(
    @Body({ schema: resetPasswordRequest }) request: ResetPasswordRequest,
    @Ip() ip: string,
  ) {
    return this.signIn.resetPassword(request, ip);
  }
}
