/** Roles are not ranks: none includes another's right to sign or approve. */
export const ROLES = ['fleet_manager', 'dpa', 'master', 'engineer', 'crew'] as const;
export type Role = (typeof ROLES)[number];

/** Shore staff reach every vessel of the organisation, assigned to it or not. */
export const isAshore = (role: Role): boolean => role === 'fleet_manager' || role === 'dpa';
