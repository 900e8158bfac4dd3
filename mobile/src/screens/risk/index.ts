export { EditRiskAssessmentScreen, NewRiskAssessmentScreen } from './AssessmentForm';
export { HazardFormScreen } from './HazardFormScreen';
export { RiskAssessmentScreen } from './RiskAssessmentScreen';
export { RiskAssessmentsScreen } from './RiskAssessmentsScreen';
export { RiskVersionScreen } from './RiskVersionScreen';
