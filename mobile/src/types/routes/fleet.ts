export type FleetParams = Record<never, never>;
