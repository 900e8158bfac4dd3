import { PersonMonth } from '../../features/rest/month/PersonMonth';
import { useViewer } from '../../hooks/useViewer';
import type { ScreenProps } from '../../types/routes';

export function RestMonthScreen({ route: { params }, navigation }: ScreenProps<'RestMonth'>) {
  const { me } = useViewer();
  return (
    <PersonMonth
      vesselId={params.vesselId}
      memberId={params.memberId ?? me.id}
      month={params.month}
      onMonth={(month) => navigation.setParams({ month })}
    />
  );
}
