export type SignedOutParams = Record<never, never>;

export type AccountsParams = Record<never, never>;
