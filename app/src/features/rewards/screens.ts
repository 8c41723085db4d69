import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const rewardScreens = {
  Rewards: { path: 'rewards', component: lazy(() => import('./rewards-screen')) },
} as const satisfies Screens;
