import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Public, type SignedRequest } from '../core/caller.ts';
import { SessionsService } from './sessions/sessions.service.ts';

/**
 * Stands before every route that is not `@Public()`. It lets deactivated members through,
 * since their devices may still hand in their work: each route refuses them itself.
 */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(Public, route)) return true;

    const request = context.switchToHttp().getRequest<SignedRequest>();
    const [, accessToken = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = await this.sessions.identify(accessToken);
    return true;
  }
}
