export type TransferParams = Record<never, never>;
