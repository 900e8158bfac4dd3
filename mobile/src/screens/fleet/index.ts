export { FleetScreen } from './FleetScreen';
export { VesselFormScreen } from './VesselFormScreen';
export { VesselScreen } from './VesselScreen';
