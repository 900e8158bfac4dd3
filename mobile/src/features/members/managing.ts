import { editing, lastManagerProblem, type Member } from '@sternlight/domain';
import { managerRoutes } from '../../api/members';
import { confirm, notify } from '../../components';
import { save } from '../../hooks/useRecords';
import { useServerAnswer } from '../../hooks/useServerAnswer';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';

const t = i18n.getFixedT(null, 'members');

export const asManager = () => managerRoutes(currentSession().api);

/** The members' addresses, by member. */
export const useEmails = () =>
  useServerAnswer('emails', async () => {
    const emails = await asManager().emails();
    return new Map(emails.map(({ memberId, email }) => [memberId, email]));
  });

export async function askToDeactivate(member: Member, everyone: readonly Member[]): Promise<void> {
  const problem = lastManagerProblem(member, { active: false }, () => everyone);
  if (problem) throw new Error(problem.message);
  const name = member.displayName;
  const agreed = await confirm({
    title: t('deactivate.question', { name }),
    message: t(member.id === currentSession().member.id ? 'deactivate.self' : 'deactivate.effect'),
    confirmLabel: t('deactivate.action'),
    danger: true,
  });
  if (!agreed) return;
  await save(editing('members', member, { active: false }));
  notify.success(t('deactivate.done', { name }));
}

export async function askToReactivate(member: Member): Promise<void> {
  const name = member.displayName;
  const question = { title: t('reactivate.question', { name }), message: t('reactivate.effect') };
  if (!(await confirm({ ...question, confirmLabel: t('reactivate.action') }))) return;
  await save(editing('members', member, { active: true }));
  notify.success(t('reactivate.done', { name }));
}
