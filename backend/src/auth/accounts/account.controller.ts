import { Body, Controller, Get, Ip, Post } from '@nestjs/common';
import {
  accountReply,
  changePasswordRequest,
  confirmEmailRequest,
  type ChangePasswordRequest,
  type MailedSecret,
} from '@sternlight/domain';
import { Answers } from '../../core/answers.ts';
import { Caller } from '../../core/caller.ts';
import { AccountService } from './account.service.ts';

@Controller('auth')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get('account')
  @Answers(200, "Describe the caller's account", accountReply)
  summary(@Caller() caller: Caller) {
    return this.account.summary(caller);
  }

  @Post('change-password')
  @Answers(204, 'Set a new password and end every other session')
  changePassword(
    @Caller() caller: Caller,
    @Body({ schema: changePasswordRequest }) request: ChangePasswordRequest,
    @Ip() ip: string,
  ) {
    return this.account.changePassword(caller, request, ip);
  }

  @Post('confirm-email')
  @Answers(204, "Confirm the caller's address with a mailed link or code")
  confirmEmail(
    @Caller() caller: Caller,
    @Body({ schema: confirmEmailRequest }) given: MailedSecret,
    @Ip() ip: string,
  ) {
    return this.account.confirmEmail(caller, given, ip);
  }

  @Post('confirm-email/resend')
  @Answers(204, 'Mail the confirmation again')
  resendConfirmation(@Caller() caller: Caller, @Ip() ip: string) {
    return this.account.resendConfirmation(caller, ip);
  }
}
