import { DayEditor } from '../../features/rest/day/DayEditor';
import { useViewer } from '../../hooks/useViewer';
import type { ScreenProps } from '../../types/routes';

export function RestDayScreen({ route, navigation }: ScreenProps<'RestDay'>) {
  const { me } = useViewer();
  const { vesselId, memberId = me.id, date } = route.params;
  return (
    <DayEditor
      key={`${vesselId}/${memberId}`}
      vesselId={vesselId}
      memberId={memberId}
      date={date}
      onDate={(chosen) => navigation.setParams({ date: chosen })}
    />
  );
}
