export type DrillsParams = Record<never, never>;
