import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger, PinoLogger } from 'nestjs-pino';
import { AppModule } from './app.module.ts';
import { prepareDataDir } from './core/data-dir.ts';
import { HttpAdapter } from './core/http-adapter.ts';
import { configureHttp } from './core/http.ts';
import { readSettings, type Environment, type Settings } from './core/settings.ts';
import { Site } from './core/site.ts';
import { OperatorError } from './core/operator-error.ts';
import { openDatabase } from './database/database.ts';

/** How long requests under way may take to finish once the server is told to stop. */
const GRACE_MS = 5000;

export interface RunningServer {
  url: string;
  app: NestExpressApplication;
  close: () => Promise<void>;
}

async function listen(app: NestExpressApplication, { HOST, PORT }: Settings): Promise<void> {
  await app.listen(PORT, HOST).catch((cause: Error) => {
    throw new OperatorError(`Set another PORT or HOST: ${cause.message}`, { cause });
  });
}

async function drain(app: NestExpressApplication): Promise<void> {
  const cutOff = setTimeout(() => app.getHttpServer().closeAllConnections(), GRACE_MS);
  await app.close().finally(() => clearTimeout(cutOff));
}

/** Starts the API and the web app with the settings in `env`. If it fails, nothing is left open. */
export async function startServer(env: Environment): Promise<RunningServer> {
  const settings = readSettings(env);
  await prepareDataDir(settings.DATA_DIR);
  const database = await openDatabase(settings);

  let app: NestExpressApplication | undefined;
  let closing: Promise<void> | undefined;
  const close = () =>
    (closing ??= Promise.resolve(app && drain(app)).finally(() => database.close()));

  try {
    app = await NestFactory.create<NestExpressApplication>(
      AppModule.forRoot(settings, database.dataSource),
      new HttpAdapter(),
      {
        abortOnError: false,
        bodyParser: false,
        logger: false,
        routeResolutionStrategy: 'specificity',
      },
    );
    configureHttp(app, settings);
    await app.init();
    // A process has one logger, which an earlier server may have made with another level.
    PinoLogger.root.level = settings.LOG_LEVEL;
    await listen(app, settings);
    app.useLogger(app.get(Logger));
    return { url: app.get(Site).localUrl(), app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
