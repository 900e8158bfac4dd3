import type { Problem } from '../records/problem.ts';

/** Why the server refused a request. Codes never change, so clients may switch on them. */
export type ErrorCode =
  | 'invalid'
  | 'bad_code'
  | 'unauthenticated'
  | 'session_ended'
  | 'wrong_credentials'
  | 'not_permitted'
  | 'deactivated'
  | 'not_found'
  | 'email_taken'
  | 'already_member'
  | 'history_changed'
  | 'mail_not_set_up'
  | 'too_large'
  | 'unsupported_type'
  | 'bad_range'
  | 'rate_limited'
  | 'internal'
  | 'mail_failed'
  | 'unavailable'
  | 'storage_full';

/** The body of every reply with a status of 400 or more. */
export interface ErrorReply {
  error: { code: ErrorCode; message: string; details?: Problem[] };
}
