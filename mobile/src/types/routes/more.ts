export type MoreParams = Record<never, never>;
