export { DrillHistoryScreen } from './DrillHistoryScreen';
export { DrillRecordFormScreen } from './DrillRecordFormScreen';
export { DrillRecordScreen } from './DrillRecordScreen';
export { DrillsScreen } from './DrillsScreen';
export { DrillTypeFormScreen } from './DrillTypeFormScreen';
export { DrillTypeScreen } from './DrillTypeScreen';
export { SolasSetScreen } from './SolasSetScreen';
