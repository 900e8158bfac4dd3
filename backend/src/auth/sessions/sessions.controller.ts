import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Post,
  Req,
  Res,
  UseInterceptors,
} from '@nestjs/common';
import {
  devicesReply,
  field,
  refreshRequest,
  sessionReply,
  type RefreshRequest,
} from '@sternlight/domain';
import type { Request, Response } from 'express';
import { Answers } from '../../core/answers.ts';
import { Caller, Public } from '../../core/caller.ts';
import { SessionCookie } from './session-cookie.ts';
import { SessionsService } from './sessions.service.ts';

/** With the cookie there need be no body at all. */
const sessionBody = { schema: refreshRequest.default({}) };

@Controller()
export class SessionsController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly cookie: SessionCookie,
  ) {}

  @Public()
  @Post('auth/refresh')
  @UseInterceptors(SessionCookie)
  @Answers(200, 'Exchange a refresh token for its successor and an access token', sessionReply)
  refresh(@Body(sessionBody) body: RefreshRequest, @Req() request: Request) {
    return this.sessions.refresh(this.cookie.complete(body, request));
  }

  @Public()
  @Post('auth/logout')
  @Answers(204, 'End the session of a refresh token')
  async signOut(
    @Body(sessionBody) body: RefreshRequest,
    @Res({ passthrough: true }) response: Response,
  ) {
    const ended = await this.sessions.signOut(this.cookie.complete(body, response.req));
    if (ended) this.cookie.clear(response);
  }

  @Get('sessions')
  @Answers(200, "List the caller's signed-in devices", devicesReply)
  list(@Caller() caller: Caller) {
    return this.sessions.list(caller);
  }

  @Delete('sessions/:id')
  @Answers(204, "Sign out one of the caller's devices")
  end(@Caller() caller: Caller, @Param('id', { schema: field.id }) id: string) {
    return this.sessions.end(caller, id);
  }
}
