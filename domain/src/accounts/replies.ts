import * as z from 'zod';
import { ROLES } from '../access/roles.ts';
import * as field from '../records/fields.ts';
import { fleetKinds } from '../records/fleet.ts';
import { inviteRequest } from './requests.ts';

/** The web app sends this header to have its refresh token kept in an HttpOnly cookie. */
export const COOKIE_SESSION_HEADER = { name: 'X-Sternlight-Session', value: 'cookie' } as const;

/** The pages that mailed links open. `join` takes `?code=`, the others `?token=`. */
export const MAIL_LINK_PATHS = {
  signIn: '/sign-in/link',
  reset: '/reset-password',
  confirm: '/confirm-email',
  join: '/join',
} as const;

export const sessionReply = z.object({
  accessToken: z.string(),
  /** Absent when the cookie carries it. */
  refreshToken: z.string().optional(),
  member: fleetKinds.members.schema.extend({ id: field.id, orgId: field.id }),
});

/** The address is proven but belongs to no organisation: offer to create one or join one. */
const newcomer = z.object({
  next: z.literal('create_or_join'),
  email: z.email(),
  proof: z.string(),
});

const reclaiming = {
  /** This first proved the address, so its earlier password and sessions are gone. Say so. */
  reclaimed: z.boolean(),
};

/** The reply to a redeemed magic link or password reset. */
export const redemptionReply = z.union([
  sessionReply.extend(reclaiming),
  newcomer.extend(reclaiming),
]);

export const accountReply = z.object({
  email: z.email(),
  confirmed: z.boolean(),
  hasPassword: z.boolean(),
  /** False when this server has no mail set up, so that nothing can be confirmed. */
  mailAvailable: z.boolean(),
});

export const devicesReply = z.array(
  z.object({
    id: field.id,
    deviceName: z.string().nullable(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime(),
    /** The session that is asking. */
    current: z.boolean(),
  }),
);

export const issuedInviteReply = z.object({
  id: field.id,
  expiresAt: z.iso.datetime(),
  /** Given only when it could not be mailed, for the fleet manager to pass on. */
  code: z.string().optional(),
});

export const pendingInvitesReply = z.array(
  inviteRequest.extend({
    id: field.id,
    sentAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
    mailed: z.boolean(),
    /** Its time ran out, or its sender is no longer a fleet manager. Resending revives it. */
    expired: z.boolean(),
  }),
);

/** What an invite code leads to, for the join screen to show before it is accepted. */
export const invitePreviewReply = z.object({
  email: z.email(),
  organisationName: z.string(),
  role: z.enum(ROLES),
  /** Ask for that account's password, not for a new one. */
  hasAccount: z.boolean(),
});

export const memberEmailsReply = z.array(
  z.object({ memberId: field.id, email: z.email(), confirmed: z.boolean() }),
);

export type Session = z.output<typeof sessionReply>;
export type SessionMember = Session['member'];
export type Newcomer = z.output<typeof newcomer>;
export type Redemption = z.output<typeof redemptionReply>;
export type AccountSummary = z.output<typeof accountReply>;
export type SignedInDevice = z.output<typeof devicesReply>[number];
export type IssuedInvite = z.output<typeof issuedInviteReply>;
export type PendingInvite = z.output<typeof pendingInvitesReply>[number];
export type InvitePreview = z.output<typeof invitePreviewReply>;
export type MemberEmail = z.output<typeof memberEmailsReply>[number];
