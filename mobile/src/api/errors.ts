import type { ErrorCode, Problem } from '@sternlight/domain';

/** `unreachable` stands for all that is not our server's own word: no link, a time-out, a proxy, a marina's portal. */
export type FailureCode = ErrorCode | 'unreachable';

/** A request that failed. Forms show its `problems` beside their fields. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly problems: Problem[] = [],
  ) {
    super(message);
  }
}

export const unreachable = () =>
  new ApiError('unreachable', 'The server cannot be reached. Check the connection and try again.');

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);
