import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { LimitsModule } from '../limits/limits.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { InvitesController } from './invites/invites.controller.ts';
import { InvitesRepository } from './invites/invites.repository.ts';
import { InvitesService } from './invites/invites.service.ts';
import { JoiningController } from './joining/joining.controller.ts';
import { JoiningService } from './joining/joining.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersRepository } from './members.repository.ts';
import { MembersService } from './members.service.ts';

@Module({
  imports: [AuthModule, LimitsModule, MailModule],
  controllers: [JoiningController, InvitesController, MembersController],
  providers: [InvitesRepository, InvitesService, JoiningService, MembersRepository, MembersService],
})
export class MembersModule {}
