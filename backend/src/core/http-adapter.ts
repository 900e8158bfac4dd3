import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';

const inheriting = <Parent extends object>(child: object, parent: Parent) =>
  Object.setPrototypeOf(child, parent) as Parent;

/**
 * Has Node make each request and response with Express's prototype from the start. Express would
 * swap it in afterwards, which slows every later use of the two and keeps them in memory longer.
 */
export class HttpAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    super.initHttpServer(options);
    const express = this.getInstance<Express>();
    class Request extends IncomingMessage {}
    class Response<To extends IncomingMessage> extends ServerResponse<To> {}
    express.request = inheriting(Request.prototype, express.request);
    express.response = inheriting(Response.prototype, express.response);
    this.setHttpServer(
      createServer({ IncomingMessage: Request, ServerResponse: Response }, express),
    );
  }
}
