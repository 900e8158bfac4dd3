export type FleetParams = {
  Fleet: undefined;
  Vessel: { vesselId: string };
  VesselForm: { vesselId?: string } | undefined;
};
