import { editing, type Vessel } from '@sternlight/domain';
import { confirm, notify } from '../../components';
import { save } from '../../hooks/useRecords';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'fleet', 'archive');

/** Asks first, and says whether the vessel was archived. */
export async function archiveVessel(vessel: Vessel): Promise<boolean> {
  const { name } = vessel;
  const question = { title: t('title', { name }), message: t('message') };
  if (!(await confirm({ ...question, confirmLabel: t('confirm'), danger: true }))) return false;
  await save(editing('vessels', vessel, { archived: true }));
  notify.success(t('done', { name }));
  return true;
}

export async function restoreVessel(vessel: Vessel): Promise<void> {
  await save(editing('vessels', vessel, { archived: false }));
  notify.success(t('restored', { name: vessel.name }));
}
