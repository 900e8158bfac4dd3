/** Whose records go in or out: a vessel's, or one person's certificates. */
export type TransferScope = { vesselId?: string; memberId?: string };

export type TransferParams = {
  Import: (TransferScope & { kind?: string }) | undefined;
  ImportHistory: TransferScope | undefined;
  Export: (TransferScope & { kind?: string }) | undefined;
};
