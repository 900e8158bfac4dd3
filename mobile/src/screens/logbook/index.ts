export { AddendumFormScreen } from './AddendumFormScreen';
export { LogbookScreen } from './LogbookScreen';
export { LogEntryFormScreen } from './LogEntryFormScreen';
export { LogEntryScreen } from './LogEntryScreen';
export { TripFormScreen } from './TripFormScreen';
export { TripScreen } from './TripScreen';
