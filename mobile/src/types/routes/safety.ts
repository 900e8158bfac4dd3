export type SafetyParams = {
  Safety: { vesselId: string };
  SafetyItem: { itemId: string };
  /** `likeId` starts a new item from an existing one. */
  SafetyItemForm: { vesselId: string; itemId?: string; likeId?: string };
  SafetyService: { itemId: string };
  Faults: { vesselId: string };
  Fault: { faultId: string };
  FaultForm: { vesselId: string; faultId?: string; itemId?: string };
  CloseFault: { faultId: string };
};
