import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const rewardScreens = {
  Rewards: { path: 'rewards', component: Unbuilt },
} as const satisfies Screens;
