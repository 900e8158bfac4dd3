import type { Role } from '@sternlight/domain';
import type { Letter } from '../../mail/letter.ts';

const AS_ROLE: Record<Role, string> = {
  fleet_manager: 'a fleet manager',
  dpa: 'Designated Person Ashore',
  master: 'Master',
  engineer: 'an engineer',
  crew: 'a crew member',
};

interface Invitation {
  sender: string;
  organisation: string;
  role: Role;
  url: string;
  code: string;
  days: number;
}

export const inviteLetter = ({
  sender,
  organisation,
  role,
  url,
  code,
  days,
}: Invitation): Letter => ({
  subject: `You are invited to join ${organisation} on Sternlight`,
  paragraphs: [
    `${sender} has invited you to join ${organisation} as ${AS_ROLE[role]}.`,
    'Sternlight keeps the fleet’s logbooks, maintenance, certificates and hours of rest, and works at sea without a connection. Join while you still have one.',
    `If the phone app asks for a server address, enter ${new URL(url).host}.`,
  ],
  action: { label: 'Accept the invite', url },
  code,
  footnote: `The invite works once, within ${days} days. If you did not expect it, ignore this email.`,
});
