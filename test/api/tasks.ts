import type { TestMember } from './company';

/** Asks for a status move, and gives the answer whatever its status. */
export const move = (
  member: TestMember,
  task: { id: string },
  body: { to: string; reason?: string },
  headers?: Record<string, string>,
) => member.send('POST', `/tasks/${task.id}/moves`, body, headers);

export async function noticesOf(member: TestMember, kind: string) {
  const { items } = await member.get('/notifications');
  return items.filter((notice: { kind: string }) => notice.kind === kind);
}
