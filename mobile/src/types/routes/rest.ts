export type RestParams = {
  Rest: { vesselId?: string; date?: string; month?: string } | undefined;
  /** Without `memberId` it is the member's own, and without `date` today's. */
  RestDay: { vesselId: string; memberId?: string; date?: string };
  RestMonth: { vesselId: string; memberId?: string; month?: string };
  RestCrew: { vesselId: string; month?: string };
};
