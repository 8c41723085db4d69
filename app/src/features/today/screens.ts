import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const todayTab = {
  Today: { path: 'today', component: Unbuilt },
} as const satisfies Screens;
