export { HistoryScreen } from './HistoryScreen';
export { InspectionPackScreen } from './InspectionPackScreen';
export { ReadinessScreen } from './ReadinessScreen';
