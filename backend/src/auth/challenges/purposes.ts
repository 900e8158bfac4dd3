import type { Duration } from 'date-fns';
import { formatDuration } from 'date-fns/formatDuration';
import type { Letter } from '../../mail/letter.ts';

/** `newcomer` is never mailed: it carries a proof just given over to creating or joining. */
export type Purpose = MailedPurpose | 'newcomer';
export type MailedPurpose = keyof typeof WORDING;

export const LIFETIME: Record<Purpose, Duration> = {
  signIn: { minutes: 30 },
  reset: { minutes: 30 },
  confirm: { days: 7 },
  newcomer: { hours: 1 },
};

const WORDING = {
  signIn: {
    subject: 'Sign in to Sternlight',
    opening: 'Here is the sign-in link you asked for. You need no password with it.',
    label: 'Sign in',
    unasked: 'If you did not ask for it, ignore this email. Never pass it on.',
  },
  reset: {
    subject: 'Reset your Sternlight password',
    opening:
      'Choose a new password for your account. Your other devices will ask you to sign in again, and they keep any work they have not yet sent.',
    label: 'Choose a new password',
    unasked: 'If you did not ask for it, ignore this email and your password stays as it is.',
  },
  confirm: {
    subject: 'Confirm your email address for Sternlight',
    opening:
      'Welcome aboard. Confirm that this address is yours, so that you can always get back into your account.',
    label: 'Confirm my address',
    unasked: 'If you did not create an account, ignore this email.',
  },
};

export function challengeLetter(purpose: MailedPurpose, url: string, code: string): Letter {
  const { subject, opening, label, unasked } = WORDING[purpose];
  const lifetime = formatDuration(LIFETIME[purpose]);
  const footnote = `The link or the code works once, within ${lifetime}. ${unasked}`;
  return { subject, paragraphs: [opening], action: { label, url }, code, footnote };
}

export const noAccountLetter = (url: string): Letter => ({
  subject: WORDING.reset.subject,
  paragraphs: [
    'A new password was asked for, but this address has no Sternlight account.',
    'You may have signed up with another address. If you are new, ask your fleet manager for an invite, or create an organisation of your own.',
  ],
  action: { label: 'Open Sternlight', url },
  footnote: 'If you did not ask for it, ignore this email.',
});
