import type { TestMember } from './company';

export const EARLY = { name: 'Early', start: '06:00', end: '14:00', weekdays: [1, 2, 3, 4, 5] };
export const NIGHT = { ...EARLY, name: 'Night', start: '22:00', end: '06:00' };

/** A member's row of the roster: for each day the start of its shift, or else what kind of day it is. */
export async function rosterOf(viewer: TestMember, member: TestMember, week: string) {
  const { items } = await viewer.get(`/roster?week=${week}`);
  const { days } = items.find((row) => row.memberId === member.id);
  return days.map((day) => day.shift?.start ?? (day.kind === 'weekend' ? 'off' : day.kind)).join(' ');
}
