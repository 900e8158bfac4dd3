export type MaintenanceParams = Record<never, never>;
