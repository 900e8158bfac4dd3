import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Area, Table } from '@sternlight/domain';
import { useLocal } from '../../hooks/useRecords';
import { currentSession } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import type { AreaView } from '../../types/area';
import { areaViews } from './areas';

interface FirstStep extends Pick<AreaView, 'icon' | 'open'> {
  name: 'vessel' | 'crew' | 'maintenance' | 'safety' | 'drills';
  /** It is done once this table holds `least` records. */
  table: Table;
  least: number;
}

const inArea = (name: FirstStep['name'] & Area, table: Table): FirstStep => ({
  ...areaViews[name],
  name,
  table,
  least: 1,
});

const STEPS: FirstStep[] = [
  {
    name: 'vessel',
    table: 'vessels',
    least: 1,
    icon: 'boat-outline',
    open: (navigation) => navigation.navigate('VesselForm'),
  },
  {
    name: 'crew',
    table: 'members',
    least: 2,
    icon: 'person-add-outline',
    open: (navigation) => navigation.navigate('Invite'),
  },
  inArea('maintenance', 'maintenanceTasks'),
  inArea('safety', 'safetyItems'),
  inArea('drills', 'drillTypes'),
];

const HIDDEN = 'firstStepsHidden';
const hiddenKey = () => `sternlight.${HIDDEN}.${currentSession().member.id}`;

export async function hideFirstSteps(): Promise<void> {
  await AsyncStorage.setItem(hiddenKey(), 'yes');
  currentSession().announce([HIDDEN]);
}

/** What a new organisation has to set up. Nothing, once all of it is done or the list is hidden. */
export function useFirstSteps() {
  const complete = useSyncStatus((status) => status.complete);
  const steps = useLocal(['firstSteps'], async (source) => {
    source.dependOn(HIDDEN);
    if (await AsyncStorage.getItem(hiddenKey())) return [];
    return Promise.all(
      STEPS.map(async (step) => {
        const records = await source.find(step.table, { limit: step.least });
        return { ...step, done: records.length === step.least };
      }),
    );
  });
  return complete && steps?.some(({ done }) => !done) ? steps : undefined;
}
