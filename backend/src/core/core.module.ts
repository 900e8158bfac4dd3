import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { TerminusModule } from '@nestjs/terminus';
import { LoggerModule } from 'nestjs-pino';
import { DataSource } from 'typeorm';
import { ErrorFilter } from './error.filter.ts';
import { HealthController } from './health.controller.ts';
import { loggerOptions } from './logging.ts';
import { SETTINGS, type Settings } from './settings.ts';
import { SigningSecret } from './signing-secret.ts';
import { Site } from './site.ts';
import { validationPipe } from './validation.ts';
import { WebPageController } from './web-app.ts';

/** What every other module may inject without importing anything. */
@Module({})
export class CoreModule {
  static forRoot(settings: Settings): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      imports: [
        LoggerModule.forRoot(loggerOptions(settings)),
        ScheduleModule.forRoot(),
        TerminusModule,
      ],
      controllers: [HealthController, WebPageController],
      providers: [
        Site,
        { provide: SETTINGS, useValue: settings },
        {
          provide: SigningSecret,
          inject: [DataSource],
          useFactory: (database: DataSource) => SigningSecret.load(database),
        },
        { provide: APP_FILTER, useClass: ErrorFilter },
        { provide: APP_PIPE, useValue: validationPipe },
      ],
      exports: [SETTINGS, SigningSecret, Site],
    };
  }
}
