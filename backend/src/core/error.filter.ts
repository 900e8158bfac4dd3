import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ErrorCode, ErrorReply } from '@sternlight/domain';
import type { Response } from 'express';
import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';
import { ApiError } from './errors.ts';

/** Refusals that Nest and Express make by themselves. */
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'not_permitted',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
  503: 'unavailable',
};

/** Node's error codes and PostgreSQL's SQLSTATEs. The driver reports a lost link in words only. */
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const DATABASE_DOWN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|0800.|57P0.|53300)$/;
const LINK_LOST = /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;
/** What a transaction meets when the link was lost between two of its statements. */
const LINK_TAKEN_AWAY = [QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError];

function codeOf(thrown: unknown): ErrorCode {
  if (thrown instanceof HttpException) {
    const status = thrown.getStatus();
    return CODE_BY_STATUS[status] ?? (status < 500 ? 'invalid' : 'internal');
  }
  if (!(thrown instanceof Error)) return 'internal';
  if (LINK_TAKEN_AWAY.some((kind) => thrown instanceof kind)) return 'unavailable';
  const code = 'code' in thrown ? String(thrown.code) : '';
  if (DISK_FULL.test(code)) return 'storage_full';
  return DATABASE_DOWN.test(code) || LINK_LOST.test(thrown.message) ? 'unavailable' : 'internal';
}

/** Answers whatever was thrown in the catalogue's shape, and never with the server's own details. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response<ErrorReply>>();
    const { status, code, message, details, retryAfterSeconds } =
      thrown instanceof ApiError ? thrown : new ApiError(codeOf(thrown));

    // The request's log line takes its cause from here.
    if (status >= 500 && thrown instanceof Error) response.err = thrown;
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).type('json').json({ error: { code, message, details } });
  }
}
