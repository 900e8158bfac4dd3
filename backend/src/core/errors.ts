import type { ErrorCode, Problem } from '@sternlight/domain';

const CATALOGUE: Record<ErrorCode, [status: number, message: string]> = {
  invalid: [400, 'The request could not be read.'],
  bad_code: [400, 'This code or link is wrong, used or expired. Ask for a new one.'],
  unauthenticated: [401, 'Sign in to do this.'],
  session_ended: [401, 'This session has ended. Sign in again.'],
  wrong_credentials: [401, 'The email address or the password is wrong.'],
  not_permitted: [403, 'Your role does not permit this.'],
  deactivated: [403, 'Your membership has been deactivated. Ask your fleet manager.'],
  not_found: [404, 'There is nothing here.'],
  email_taken: [409, 'This address already has an account. Sign in, or reset its password.'],
  already_member: [409, 'This account already belongs to an organisation.'],
  history_changed: [409, 'The server was restored from a backup since this device last synced.'],
  mail_not_set_up: [409, 'This server cannot send email, because none has been set up on it.'],
  too_large: [413, 'This is larger than the server accepts.'],
  unsupported_type: [415, 'This type of content is not supported.'],
  bad_range: [416, 'That range lies beyond the end of the file.'],
  rate_limited: [429, 'Too many attempts. Wait a few minutes and try again.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  mail_failed: [503, 'The email could not be sent. Try again in a few minutes.'],
  unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
  storage_full: [507, 'The server has run out of storage space.'],
};

interface Particulars {
  /** Replaces the catalogue's wording. */
  message?: string;
  details?: Problem[];
  /** The one field at fault. The message is then repeated in `details`, to be shown beside it. */
  field?: string;
  retryAfterSeconds?: number;
}

/** A refusal from the catalogue. Throw it anywhere, and the caller gets its status and code. */
export class ApiError extends Error {
  readonly status: number;
  readonly details?: Problem[];
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    { message, details, field, retryAfterSeconds }: Particulars = {},
  ) {
    const [status, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage);
    this.status = status;
    this.details = field ? [{ field, message: this.message }] : details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
