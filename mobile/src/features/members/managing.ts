import { managerRoutes } from '../../api/members';
import { askServerEarly, useServerAnswer } from '../../hooks/useServerAnswer';
import { currentSession } from '../../store/session';

export const asManager = () => managerRoutes(currentSession().api);

async function askEmails(): Promise<Partial<Record<string, string>>> {
  const emails = await asManager().emails();
  return Object.fromEntries(emails.map(({ memberId, email }) => [memberId, email]));
}
const askInvites = () => asManager().invites();

/** The members' addresses, by member. */
export const useEmails = () => useServerAnswer('emails', askEmails);

export const useInvites = () => useServerAnswer('invites', askInvites);

/** Invites head the Members list, and would move its rows if they came after it had opened. */
export function askForRosterEarly(): void {
  askServerEarly('emails', askEmails);
  askServerEarly('invites', askInvites);
}
