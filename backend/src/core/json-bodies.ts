import type { NestExpressApplication } from '@nestjs/platform-express';
import { SYNC_LIMITS } from '@sternlight/domain';
import { json, type RequestHandler } from 'express';
import { ApiError } from './errors.ts';

/** Room for an invite to a thousand vessels, the largest body outside sync. */
const USUAL_BYTES = 64 * 1024;
const DEEPEST_NESTING = 32;

const nestsBeyond = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsBeyond(levels - 1, inner)));

const limitNesting: RequestHandler = (request, _, next) => {
  if (!nestsBeyond(DEEPEST_NESTING, request.body)) return next();
  next(new ApiError('invalid', { message: `Nest JSON at most ${DEEPEST_NESTING} levels deep.` }));
};

/** Reads JSON bodies, compressed or not. The limits count bytes after inflation. */
export function readJsonBodies(app: NestExpressApplication): void {
  app.use('/sync/push', json({ limit: SYNC_LIMITS.bytes }));
  app.use(json({ limit: USUAL_BYTES }), limitNesting);
}
