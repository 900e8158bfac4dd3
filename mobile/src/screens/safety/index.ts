export { CloseFaultScreen } from './CloseFaultScreen';
export { FaultFormScreen } from './FaultFormScreen';
export { FaultScreen } from './FaultScreen';
export { FaultsScreen } from './FaultsScreen';
export { SafetyItemFormScreen } from './SafetyItemFormScreen';
export { SafetyItemScreen } from './SafetyItemScreen';
export { SafetyScreen } from './SafetyScreen';
export { SafetyServiceScreen } from './SafetyServiceScreen';
