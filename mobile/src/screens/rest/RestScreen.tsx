import { alphabetically, isAshore } from '@sternlight/domain';
import { Blank, RecordsSkeleton, Screen } from '../../components';
import { CrewMonth } from '../../features/rest/crew/CrewMonth';
import { DayEditor } from '../../features/rest/day/DayEditor';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import type { ScreenProps } from '../../types/routes';

/** The Rest tab: today's grid for whoever serves on a vessel, and the crews for those ashore. */
export function RestScreen({ route: { params = {} }, navigation }: ScreenProps<'Rest'>) {
  const { t } = useTranslation('rest');
  const { me } = useViewer();
  const complete = useSyncStatus((status) => status.complete);
  const fleet = useRecords('vessels')?.filter(({ archived }) => !archived);
  const latest = useRecords('restDays', {
    where: { memberId: me.id },
    range: { field: 'date', to: useToday() },
    orderBy: 'date',
    descending: true,
    limit: 1,
  });

  const inReach = [...(fleet ?? [])].sort((a, b) => alphabetically(a.name, b.name));
  const own = inReach.filter(({ id }) => me.vesselIds.includes(id));
  const vessels = own.length > 0 ? own : inReach;
  const wanted = params.vesselId ?? latest?.[0]?.vesselId;
  const vessel = vessels.find(({ id }) => id === wanted) ?? vessels[0];

  if (!vessel || !latest) {
    const message = t(isAshore(me.role) ? 'noVessel.ashore' : 'noVessel.message');
    return (
      <Screen title={t('title')}>
        {fleet && latest && complete ? (
          <Blank icon="moon-outline" title={t('noVessel.title')} message={message} />
        ) : (
          <RecordsSkeleton rows={3} />
        )}
      </Screen>
    );
  }

  const choice = {
    vessels,
    value: vessel.id,
    onChange: (vesselId: string) => navigation.setParams({ vesselId }),
  };
  return own.length > 0 ? (
    <DayEditor
      key={vessel.id}
      vesselId={vessel.id}
      memberId={me.id}
      date={params.date}
      onDate={(date) => navigation.setParams({ date })}
      choice={choice}
    />
  ) : (
    <CrewMonth
      vesselId={vessel.id}
      month={params.month}
      onMonth={(month) => navigation.setParams({ month })}
      choice={choice}
    />
  );
}
