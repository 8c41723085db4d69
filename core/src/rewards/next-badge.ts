import type { Rules } from '../company/rules';

/** The streak length that earns the next badge, or null where the reward is turned off. */
export const nextBadgeAt = (
  streak: number,
  { streakRewardDays, streakRewardPoints }: Rules,
): number | null => (streakRewardPoints > 0 ? streak + streakRewardDays - (streak % streakRewardDays) : null);
