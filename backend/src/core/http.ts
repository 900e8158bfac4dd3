import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { hours, minutes } from '@nestjs/throttler';
import { SYNC_LIMITS } from '@sternlight/domain';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import { json, Router, type RequestHandler } from 'express';
import helmet from 'helmet';
import { checkJsonShape } from '../limits/json-shape.ts';
import { ApiError } from './errors.ts';
import { logRequests } from './logging.ts';
import type { Settings } from './settings.ts';
import { webFiles } from './web-app.ts';

/** Room for an invite to a thousand vessels, the largest body outside sync. */
const USUAL_BODY_BYTES = 64 * 1024;
/** Pulls need no look at the disk. Express decodes the group, and so refuses an unreadable path. */
const OUTSIDE_SYNC = /^(?!\/sync\/)(.*)/;
const SELF = "'self'";

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      frameSrc: [SELF],
      connectSrc: [SELF, 'blob:', 'data:'],
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      styleSrc: [SELF, "'unsafe-inline'"],
      // A server on a ship's own network may have no certificate.
      upgradeInsecureRequests: null,
    },
  },
});

/** Replies are personal and browsers are shared. A route that may be cached sets its own header. */
const uncached: RequestHandler = (_, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** `limit` counts bytes after inflation. */
const jsonBodies = (limit: number) =>
  json({
    limit,
    verify(_request, _response, body, charset) {
      if (charset !== 'utf-8') throw new ApiError('unsupported_type');
      checkJsonShape(body);
    },
  });

function describeApi(app: NestExpressApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Sternlight')
    .setDescription('Every refusal has the body `{ error: { code, message, details? } }`.')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('api-docs', app, () => SwaggerModule.createDocument(app, outline), {
    customSiteTitle: 'Sternlight API',
  });
}

/** What every request passes through before it reaches a controller, in order. */
export function configureHttp(app: NestExpressApplication, settings: Settings): void {
  // Node would cut a request after five minutes, and a manual takes hours over a satellite link.
  Object.assign(app.getHttpServer(), { requestTimeout: hours(6), timeout: minutes(5) });
  // It would also drop an idle connection after five seconds, just as a proxy sends on it again.
  app.getHttpServer().keepAliveTimeout = minutes(3);
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(securityHeaders);
  if (settings.PUBLIC_URL) {
    app.enableCors({
      origin: [settings.PUBLIC_URL],
      credentials: true,
      exposedHeaders: ['Retry-After'],
      maxAge: 3600,
    });
  }
  app.use(compression());
  app.use(Router().get(OUTSIDE_SYNC, webFiles(settings.WEB_DIR)));
  app.use(logRequests(settings), uncached, cookieParser());
  app.use('/sync/push', jsonBodies(SYNC_LIMITS.bytes));
  app.use(jsonBodies(USUAL_BODY_BYTES));
  describeApi(app);
}
