import { createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

/** Whose access token came with the request. Role and standing change, so load the member for those. */
export interface Caller {
  accountId: string;
  sessionId: string;
  memberId: string;
  orgId: string;
}

export type SignedRequest = Request & { caller?: Caller };

// eslint-disable-next-line @typescript-eslint/no-redeclare -- reads as `@Caller() caller: Caller`
export const Caller = createParamDecorator(
  (_: undefined, context) => context.switchToHttp().getRequest<SignedRequest>().caller,
);

/** Opens a route or a whole controller to requests without an access token. */
export const Public = Reflector.createDecorator<undefined, true>({ transform: () => true });
