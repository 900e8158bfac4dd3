import type Ionicons from '@expo/vector-icons/Ionicons';
import type { NavigationProp } from '@react-navigation/native';
import type { Finding, Table } from '@sternlight/domain';
import type { Destinations } from './routes';

export type Navigator = Pick<NavigationProp<Destinations>, 'navigate'>;

interface VesselLink {
  icon: keyof typeof Ionicons.glyphMap;
  label: () => string;
  open: (navigation: Navigator, vesselId: string) => void;
}

/** How Fleet, the dashboard, Alerts and reminders lead into one area. It loads with the first screen. */
export interface AreaView extends VesselLink {
  /** Opens a record of one of the area's tables, where a finding about it can be put right. */
  openItem: (
    navigation: Navigator,
    item: Pick<Finding, 'table' | 'id' | 'vesselIds' | 'memberId' | 'date'>,
  ) => void;
  /** The dashboard's quick actions, each shown to those who may create in `table`. */
  shortcuts?: (VesselLink & { table: Table })[];
}
