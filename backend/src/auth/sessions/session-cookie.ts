import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { COOKIE_SESSION_HEADER, type RefreshRequest } from '@sternlight/domain';
import { milliseconds } from 'date-fns/milliseconds';
import type { CookieOptions, Request, Response } from 'express';
import { mergeMap } from 'rxjs';
import { ApiError } from '../../core/errors.ts';
import { InjectSettings, type Settings } from '../../core/settings.ts';
import { SESSION_IDLE_DAYS } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';

const NAME = 'sternlight_session';

/** No other site's page can send this header, so none can put the cookie to use. */
const usesCookie = (request: Request) =>
  request.get(COOKIE_SESSION_HEADER.name) === COOKIE_SESSION_HEADER.value;

function cookieOf(request: Request): string | undefined {
  const cookie: unknown = request.cookies[NAME];
  return typeof cookie === 'string' ? cookie : undefined;
}

/** A browser has no secure store, so its refresh token travels in a cookie that no script can read. */
@Injectable()
export class SessionCookie implements NestInterceptor {
  constructor(
    @InjectSettings() private readonly settings: Settings,
    private readonly sessions: SessionsService,
  ) {}

  /** Moves a reply's refresh token out of the body and into the cookie. */
  intercept(context: ExecutionContext, next: CallHandler<{ refreshToken?: string } | undefined>) {
    const response = context.switchToHttp().getResponse<Response>();
    return next.handle().pipe(
      mergeMap(async (reply) => {
        if (!reply?.refreshToken || !usesCookie(response.req)) return reply;
        const { refreshToken, ...rest } = reply;
        await this.sessions.supersede(cookieOf(response.req), refreshToken);
        const maxAge = milliseconds({ days: SESSION_IDLE_DAYS });
        response.cookie(NAME, refreshToken, { ...this.attributes(response.req), maxAge });
        return rest;
      }),
    );
  }

  /** The body with its refresh token, from wherever this client keeps it. */
  complete(body: RefreshRequest, request: Request): RefreshRequest {
    if (usesCookie(request)) return { ...body, refreshToken: cookieOf(request) };
    if (body.refreshToken) return body;
    throw new ApiError('invalid', { field: 'refreshToken', message: 'Give a refreshToken.' });
  }

  clear(response: Response): void {
    if (usesCookie(response.req)) response.clearCookie(NAME, this.attributes(response.req));
  }

  private attributes(request: Request): CookieOptions {
    const secure = request.secure || this.settings.PUBLIC_URL?.startsWith('https:');
    return { httpOnly: true, sameSite: 'strict', path: '/auth', secure };
  }
}
