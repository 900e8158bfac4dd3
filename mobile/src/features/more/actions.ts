import { editing, field, type Organisation } from '@sternlight/domain';
import { ask, confirm, notify } from '../../components';
import { syncNow } from '../../hooks/syncNow';
import { save } from '../../hooks/useRecords';
import { i18n } from '../../i18n';
import { filesOf } from '../../services/files/kept';
import { currentSession, signOut } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import { inOneLine } from '../../utils/inOneLine';

const t = i18n.getFixedT(null, 'more');

export async function syncAndTell(): Promise<void> {
  const outcome = await syncNow();
  if (outcome.state === 'synced') notify.success(t('sync.results.synced'));
  else if (outcome.state === 'failing') notify.error(outcome.message);
  else notify.error(t(`sync.results.${outcome.state}`));
}

export async function askToSignOut(): Promise<void> {
  const { waiting } = useSyncStatus.getState();
  const files = (await filesOf(currentSession()).unsent()).length;
  const what = inOneLine(
    waiting > 0 && t('signOut.changes', { count: waiting }),
    files > 0 && t('signOut.files', { count: files }),
  );
  const unsent = what && `${t('signOut.unsent', { what })}\n\n`;
  const question = { title: t('signOut.title'), message: unsent + t('signOut.message') };
  if (await confirm({ ...question, confirmLabel: t('signOut.action'), danger: true }))
    await signOut();
}

export async function renameOrganisation(organisation: Organisation): Promise<void> {
  const name = await ask({
    title: t('rename.action'),
    message: organisation.name,
    label: t('rename.label'),
    confirmLabel: t('rename.confirm'),
  });
  if (name === null) return;
  const problem = field.label.safeParse(name).error?.issues[0];
  if (problem) throw new Error(problem.message);
  await save(editing('organisations', organisation, { name }));
}
