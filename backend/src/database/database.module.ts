import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';
import type { Settings } from '../core/settings.ts';
import { RoomGuard } from './embedded/room.guard.ts';
import { VacuumService } from './embedded/vacuum.service.ts';

/** Offers the open database to every module, as `DataSource` and `EntityManager`. */
@Module({})
export class DatabaseModule {
  static forRoot(settings: Settings, dataSource: DataSource): DynamicModule {
    return {
      module: DatabaseModule,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => dataSource.options,
          dataSourceFactory: () => Promise.resolve(dataSource),
        }),
      ],
      providers: settings.DATABASE_URL
        ? []
        : [VacuumService, { provide: APP_GUARD, useClass: RoomGuard }],
    };
  }
}
