export type InspectionParams = Record<never, never>;
