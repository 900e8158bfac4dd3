import type { ServerResponse } from 'node:http';
import type { Request } from 'express';
import type { Params } from 'nestjs-pino';
import type { DestinationStream } from 'pino';
import { pinoHttp, type Options } from 'pino-http';
import type { Settings } from './settings.ts';

/**
 * Logs only what is named here. Headers, bodies and queries carry tokens, codes and passwords,
 * and a database error carries the values of its statement.
 */
const optionsFor = ({ LOG_LEVEL }: Settings): [Options, DestinationStream] => [
  {
    level: LOG_LEVEL,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl, ip }: Request) => ({
        method,
        path: originalUrl.split('?')[0],
        ip,
      }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      err: ({ name, message, stack }: Error) => ({ name, message, stack }),
    },
    customLogLevel(_, { statusCode }) {
      if (statusCode >= 500) return 'error';
      return statusCode >= 400 ? 'info' : 'debug';
    },
  },
  process.stdout,
];

export const logRequests = (settings: Settings) => pinoHttp(...optionsFor(settings));

/**
 * For all other lines. Given any route, the module would follow requests with `AsyncLocalStorage`,
 * which on Node 20 slows every promise in the process.
 */
export const loggerOptions = (settings: Settings): Params => ({
  pinoHttp: optionsFor(settings),
  forRoutes: [],
});
