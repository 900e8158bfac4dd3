import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { EntityManager } from 'typeorm';
import { CountersRepository } from './counters.repository.ts';
import { LimitsService } from './limits.service.ts';
import { OPEN_ROUTE_LIMIT } from './limits.ts';
import { PaceInterceptor } from './pace.interceptor.ts';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      imports: [],
      inject: [EntityManager],
      useFactory: (manager: EntityManager) => ({
        throttlers: [OPEN_ROUTE_LIMIT],
        storage: new CountersRepository(manager),
      }),
    }),
  ],
  providers: [
    CountersRepository,
    LimitsService,
    { provide: APP_INTERCEPTOR, useClass: PaceInterceptor },
  ],
  exports: [LimitsService],
})
export class LimitsModule {}
