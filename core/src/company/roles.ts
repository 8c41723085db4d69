export const ROLES = ['employee', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Each role can do all that the ones before it can. */
export const hasRole = (member: { role: Role }, needed: Role): boolean =>
  ROLES.indexOf(member.role) >= ROLES.indexOf(needed);
