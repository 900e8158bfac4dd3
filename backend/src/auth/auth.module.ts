import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { SigningSecret } from '../core/signing-secret.ts';
import { AccessGuard } from './access.guard.ts';
import { SessionsRepository } from './sessions/sessions.repository.ts';
import { SessionsService } from './sessions/sessions.service.ts';
import { accessTokenOptions, TokensService } from './sessions/tokens.service.ts';

@Module({
  imports: [JwtModule.registerAsync({ inject: [SigningSecret], useFactory: accessTokenOptions })],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    SessionsRepository,
    SessionsService,
    TokensService,
  ],
})
export class AuthModule {}
