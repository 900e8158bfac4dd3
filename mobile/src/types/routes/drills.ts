export type DrillsParams = {
  Drills: { vesselId: string };
  SolasSet: { vesselId: string };
  DrillType: { drillTypeId: string };
  DrillTypeForm: { vesselId: string; drillTypeId?: string };
  DrillHistory: { vesselId: string; drillTypeId?: string };
  DrillRecord: { drillRecordId: string };
  DrillRecordForm: { vesselId: string; drillTypeId?: string };
};
