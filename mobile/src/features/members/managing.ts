import { managerRoutes } from '../../api/members';
import { useServerAnswer } from '../../hooks/useServerAnswer';
import { currentSession } from '../../store/session';

export const asManager = () => managerRoutes(currentSession().api);

/** The members' addresses, by member. */
export const useEmails = () =>
  useServerAnswer('emails', async () => {
    const emails = await asManager().emails();
    return new Map(emails.map(({ memberId, email }) => [memberId, email]));
  });
