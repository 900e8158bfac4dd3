export type RiskParams = {
  RiskAssessments: { vesselId: string };
  NewRiskAssessment: { vesselId: string; starter?: string };
  RiskAssessment: { assessmentId: string };
  EditRiskAssessment: { assessmentId: string };
  HazardForm: { assessmentId: string; hazardId?: string };
  RiskVersion: { assessmentId: string; versionId: string };
};
