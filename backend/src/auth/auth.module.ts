import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { SigningSecret } from '../core/signing-secret.ts';
import { LimitsModule } from '../limits/limits.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { AccessGuard } from './access.guard.ts';
import { AccountController } from './accounts/account.controller.ts';
import { AccountService } from './accounts/account.service.ts';
import { AccountsRepository } from './accounts/accounts.repository.ts';
import { MembershipsRepository } from './accounts/memberships.repository.ts';
import { PasswordsService } from './accounts/passwords.service.ts';
import { ChallengesRepository } from './challenges/challenges.repository.ts';
import { ChallengesService } from './challenges/challenges.service.ts';
import { SessionCookie } from './sessions/session-cookie.ts';
import { SessionsController } from './sessions/sessions.controller.ts';
import { SessionsRepository } from './sessions/sessions.repository.ts';
import { SessionsService } from './sessions/sessions.service.ts';
import { accessTokenOptions, TokensService } from './sessions/tokens.service.ts';
import { EnrolmentService } from './sign-in/enrolment.service.ts';
import { SignInController } from './sign-in/sign-in.controller.ts';
import { SignInService } from './sign-in/sign-in.service.ts';

@Module({
  imports: [
    JwtModule.registerAsync({ inject: [SigningSecret], useFactory: accessTokenOptions }),
    LimitsModule,
    MailModule,
    SyncModule,
  ],
  controllers: [SignInController, SessionsController, AccountController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    AccountService,
    AccountsRepository,
    ChallengesRepository,
    ChallengesService,
    EnrolmentService,
    MembershipsRepository,
    PasswordsService,
    SessionCookie,
    SessionsRepository,
    SessionsService,
    SignInService,
    TokensService,
  ],
  exports: [AccountsRepository, EnrolmentService, MembershipsRepository, SessionsService],
})
export class AuthModule {}
