export { CompleteTaskScreen } from './CompleteTaskScreen';
export { EngineScreen } from './EngineScreen';
export { MaintenanceScreen } from './MaintenanceScreen';
export { RecordHoursScreen } from './RecordHoursScreen';
export { ReplaceMeterScreen } from './ReplaceMeterScreen';
export { TaskFormScreen } from './TaskFormScreen';
export { TaskHistoryScreen } from './TaskHistoryScreen';
export { TaskScreen } from './TaskScreen';
