export type RiskParams = Record<never, never>;
