import type { Screens } from '../../navigation/screens';
import { TodayScreen } from './today-screen';

export const todayTab = {
  Today: { path: 'today', component: TodayScreen },
} as const satisfies Screens;
