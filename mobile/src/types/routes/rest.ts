export type RestParams = Record<never, never>;
