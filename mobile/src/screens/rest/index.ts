export { RestCrewScreen } from './RestCrewScreen';
export { RestDayScreen } from './RestDayScreen';
export { RestMonthScreen } from './RestMonthScreen';
export { RestScreen } from './RestScreen';
