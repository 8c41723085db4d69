import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const dailyScreens = {
  Plan: { path: 'plan', component: Unbuilt },
  Report: { path: 'report', component: Unbuilt },
  PastDays: { path: 'plans', component: Unbuilt },
} as const satisfies Screens;
