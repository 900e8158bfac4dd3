import type { Register, RegisterKind } from '@sternlight/domain/transfer';
import type { IconName } from '../../components';

export interface KindView {
  kind: RegisterKind;
  table: Register['table'];
  icon: IconName;
}

export const KINDS: readonly KindView[] = [
  { kind: 'maintenance', table: 'maintenanceTasks', icon: 'construct-outline' },
  { kind: 'safety', table: 'safetyItems', icon: 'help-buoy-outline' },
  { kind: 'certificates', table: 'certificates', icon: 'ribbon-outline' },
  { kind: 'readings', table: 'engineHoursReadings', icon: 'speedometer-outline' },
];
