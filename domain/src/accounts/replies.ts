import type { Role } from '../access/roles.ts';
import type { FieldsOf } from '../records/registry.ts';
import type { InviteRequest } from './requests.ts';

/** The web app sends this header to have its refresh token kept in an HttpOnly cookie. */
export const COOKIE_SESSION_HEADER = { name: 'X-Sternlight-Session', value: 'cookie' } as const;

/** The pages that mailed links open. `join` takes `?code=`, the others `?token=`. */
export const MAIL_LINK_PATHS = {
  signIn: '/sign-in/link',
  reset: '/reset-password',
  confirm: '/confirm-email',
  join: '/join',
} as const;

export type SessionMember = FieldsOf<'members'> & { id: string; orgId: string };

export interface Session {
  accessToken: string;
  /** Absent when the cookie carries it. */
  refreshToken?: string;
  member: SessionMember;
}

/** The address is proven but belongs to no organisation: offer to create one or join one. */
export interface Newcomer {
  next: 'create_or_join';
  email: string;
  proof: string;
}

/** The reply to a redeemed magic link or password reset. */
export type Redemption = (Session | Newcomer) & {
  /** This first proved the address, so its earlier password and sessions are gone. Say so. */
  reclaimed: boolean;
};

export interface AccountSummary {
  email: string;
  confirmed: boolean;
  hasPassword: boolean;
  /** False when this server has no mail set up, so that nothing can be confirmed. */
  mailAvailable: boolean;
}

export interface SignedInDevice {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string;
  /** The session that is asking. */
  current: boolean;
}

export interface IssuedInvite {
  id: string;
  expiresAt: string;
  /** Given only when it could not be mailed, for the fleet manager to pass on. */
  code?: string;
}

export interface PendingInvite extends InviteRequest {
  id: string;
  sentAt: string;
  expiresAt: string;
  mailed: boolean;
  /** Its time ran out, or its sender is no longer a fleet manager. Resending revives it. */
  expired: boolean;
}

/** What an invite code leads to, for the join screen to show before it is accepted. */
export interface InvitePreview {
  email: string;
  organisationName: string;
  role: Role;
  /** Ask for that account's password, not for a new one. */
  hasAccount: boolean;
}

export interface MemberEmail {
  memberId: string;
  email: string;
  confirmed: boolean;
}
