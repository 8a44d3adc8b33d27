export const ROLES = ['porter', 'admin', 'manager'] as const;
export type Role = (typeof ROLES)[number];
