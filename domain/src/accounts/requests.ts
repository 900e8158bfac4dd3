import * as z from 'zod';
import * as field from '../records/fields.ts';
import { fleetKinds } from '../records/fleet.ts';

/** The bodies of the account routes. The app's forms check their fields with the same schemas. */

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const MAILED_CODE_LENGTH = 8;
export const INVITE_CODE_LENGTH = 12;

const required = (limit: number) => field.text(limit).min(1, 'This is required.');

const email = required(254).toLowerCase().pipe(z.email('Enter a valid email address.'));

/** Taken as typed: spaces count. */
const password = z
  .string('This is required.')
  .min(1, { error: 'This is required.', abort: true })
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

const newPassword = password.min(
  PASSWORD_LENGTH.min,
  `Use at least ${PASSWORD_LENGTH.min} characters.`,
);

const secret = required(200);
const typedCode = required(100).overwrite((typed) => typed.replace(/[\s-]/g, ''));

const mailedCode = typedCode.regex(
  new RegExp(`^\\d{${MAILED_CODE_LENGTH}}$`),
  `Enter the ${MAILED_CODE_LENGTH} digits from the email.`,
);

/** Invite codes hold no O, I or L, so those are read as the digits they look like. */
const inviteCode = typedCode
  .toUpperCase()
  .overwrite((typed) => typed.replace(/O/g, '0').replace(/[IL]/g, '1'))
  .length(INVITE_CODE_LENGTH, `Enter the ${INVITE_CODE_LENGTH} characters of the invite code.`);

/** Taken by every route that starts a session, for the list of signed-in devices. */
const device = { deviceName: field.text(100).optional() };

/** `proof` comes from a `Newcomer` reply, and spares a second confirmation mail. */
const enrolment = { displayName: field.label, proof: secret.optional(), ...device };

export const signUpRequest = z.object({
  email,
  password: newPassword,
  organisationName: field.label,
  ...enrolment,
});

export const logInRequest = z.object({ email, password, ...device });

export const inviteCodeRequest = z.object({ code: inviteCode });

export const acceptInviteRequest = inviteCodeRequest.extend({
  password: newPassword,
  ...enrolment,
});

/** Asks for a magic link or a password reset. */
export const emailRequest = z.object({ email });

/** What a mail carried: the `token` of its link, or its `code` with the address it went to. */
const mailedSecret = z
  .object({ token: secret.optional(), email: email.optional(), code: mailedCode.optional() })
  .superRefine((given, context) => {
    for (const name of ['email', 'code'] as const) {
      if (given.token !== undefined || given[name] !== undefined) continue;
      context.addIssue({ code: 'custom', path: [name], message: 'This is required.' });
    }
  });

export const confirmEmailRequest = mailedSecret;
export const redeemMagicLinkRequest = mailedSecret.safeExtend(device);
export const resetPasswordRequest = mailedSecret.safeExtend({ password: newPassword, ...device });

export const changePasswordRequest = z.object({
  /** May be left out only while the account has no password. */
  currentPassword: password.optional(),
  newPassword,
});

/** Names a session, to refresh it or to sign out of it. */
export const refreshRequest = z.object({
  /** Left out on the web, where the cookie carries it. */
  refreshToken: secret.optional(),
  /** Whose session it must be. Anyone else's is left alone. */
  memberId: field.id.optional(),
});

export const inviteRequest = fleetKinds.members.schema
  .pick({ role: true, rank: true, vesselIds: true, canLog: true })
  .extend({ email });

export type SignUpRequest = z.output<typeof signUpRequest>;
export type LogInRequest = z.output<typeof logInRequest>;
export type InviteCodeRequest = z.output<typeof inviteCodeRequest>;
export type AcceptInviteRequest = z.output<typeof acceptInviteRequest>;
export type EmailRequest = z.output<typeof emailRequest>;
export type MailedSecret = z.output<typeof mailedSecret>;
export type RedeemMagicLinkRequest = z.output<typeof redeemMagicLinkRequest>;
export type ResetPasswordRequest = z.output<typeof resetPasswordRequest>;
export type ChangePasswordRequest = z.output<typeof changePasswordRequest>;
export type RefreshRequest = z.output<typeof refreshRequest>;
export type InviteRequest = z.output<typeof inviteRequest>;
