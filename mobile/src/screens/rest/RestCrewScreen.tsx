import { CrewMonth } from '../../features/rest/crew/CrewMonth';
import { PersonMonth } from '../../features/rest/month/PersonMonth';
import { useViewer } from '../../hooks/useViewer';
import type { ScreenProps } from '../../types/routes';

/** A vessel's Rest tile: the whole crew for those who may see it, and otherwise one's own month. */
export function RestCrewScreen({ route, navigation }: ScreenProps<'RestCrew'>) {
  const { can, me } = useViewer();
  const { vesselId, month } = route.params;
  const shown = {
    vesselId,
    month,
    onMonth: (chosen: string) => navigation.setParams({ month: chosen }),
  };
  return can('read', 'restDays', { vesselId }) ? (
    <CrewMonth {...shown} />
  ) : (
    <PersonMonth {...shown} memberId={me.id} />
  );
}
