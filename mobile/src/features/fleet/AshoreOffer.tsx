import { crewOf, editing } from '@sternlight/domain';
import { Notice, notify } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';

/** Whoever adds a vessel becomes its crew. Once it has a Master, one with no rank may step off. */
export function AshoreOffer({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation('fleet', { keyPrefix: 'ashore' });
  const { me, members, can } = useViewer();
  const crew = crewOf(vesselId, members);
  const self = crew.find(({ id }) => id === me.id);
  const hasMaster = crew.some(({ role }) => role === 'master');
  if (!self || self.rank || !hasMaster || !can('edit', 'members')) return null;

  const stepOff = async () => {
    const vesselIds = self.vesselIds.filter((id) => id !== vesselId);
    await save(editing('members', self, { vesselIds }));
    notify.success(t('done'));
  };
  return (
    <Notice
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: stepOff }}
    />
  );
}
