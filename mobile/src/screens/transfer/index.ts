export { ExportScreen } from './ExportScreen';
export { ImportHistoryScreen } from './ImportHistoryScreen';
export { ImportScreen } from './ImportScreen';
