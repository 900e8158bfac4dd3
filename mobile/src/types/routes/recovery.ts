export type RecoveryParams = Record<never, never>;
