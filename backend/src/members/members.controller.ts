import { Controller, Get } from '@nestjs/common';
import { memberEmailsReply } from '@sternlight/domain';
import { Answers } from '../core/answers.ts';
import { Caller } from '../core/caller.ts';
import { MembersService } from './members.service.ts';

@Controller('members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('emails')
  @Answers(200, "List the members' addresses, for a fleet manager", memberEmailsReply)
  emails(@Caller() caller: Caller) {
    return this.members.emails(caller);
  }
}
