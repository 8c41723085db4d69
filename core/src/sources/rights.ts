import type { Role } from '../company/roles';

/** A source or a repeat is changed by whoever created it, or by an admin. */
export const canManage = (member: { id: string; role: Role }, creatorId: string): boolean =>
  member.id === creatorId || member.role === 'admin';
