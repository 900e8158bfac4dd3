import type { RiskParams } from '../../types/routes/risk';
import { defineRoutes } from '../defineRoutes';

export const riskRoutes = defineRoutes<keyof RiskParams>(() => import('../../screens/risk'), {
  RiskAssessments: 'vessels/:vesselId/risk',
  NewRiskAssessment: 'vessels/:vesselId/risk/new',
  RiskAssessment: 'risk/:assessmentId',
  EditRiskAssessment: 'risk/:assessmentId/edit',
  HazardForm: 'risk/:assessmentId/hazard',
  RiskVersion: 'risk/:assessmentId/versions/:versionId',
});
