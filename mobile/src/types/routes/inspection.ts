export type InspectionParams = {
  History: { table: string; recordId: string };
  Readiness: { vesselId: string };
  InspectionPack: { vesselId: string };
};
