export type MembersParams = Record<never, never>;
