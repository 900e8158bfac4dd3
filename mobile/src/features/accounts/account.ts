import type { MailedSecret } from '@sternlight/domain';
import { accountRoutes } from '../../api/account';
import { notify } from '../../components';
import { askServerAgain, useServerAnswer } from '../../hooks/useServerAnswer';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';

export const myAccount = () => accountRoutes(currentSession().api);

export const useAccount = () => useServerAnswer('account', () => myAccount().summary());

export async function confirmEmail(secret: MailedSecret): Promise<void> {
  await myAccount().confirmEmail(secret);
  notify.success(i18n.t('accounts:confirm.done'));
  await askServerAgain();
}
