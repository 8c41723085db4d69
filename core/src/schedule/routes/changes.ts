/** Who works when decides what leave costs and how each day is judged. */
export const CHANGES = ['schedule', 'leave', 'attendance', 'rewards', 'reports'] as const;
