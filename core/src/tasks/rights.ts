import type { Role } from '../company/roles';

/** The creator edits, reassigns, cancels and deletes a task. Admins take over from one who is deactivated. */
export const hasCreatorRights = (
  member: { id: string; role: Role },
  creator: { id: string; active: boolean },
): boolean => member.id === creator.id || (member.role === 'admin' && !creator.active);
