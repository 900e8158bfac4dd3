export type AlertsParams = Record<never, never>;
