export type SafetyParams = Record<never, never>;
