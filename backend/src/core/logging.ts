import type { ServerResponse } from 'node:http';
import type { Request } from 'express';
import type { Params } from 'nestjs-pino';
import type { Settings } from './settings.ts';

/**
 * Logs only what is named here. Headers, bodies and queries carry tokens, codes and passwords,
 * and a database error carries the values of its statement.
 */
export const loggingOptions = ({ LOG_LEVEL }: Settings): Params => ({
  pinoHttp: [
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
  ],
});
