import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const attendanceScreens = {
  History: { path: 'history', component: Unbuilt },
  Day: { path: 'days/:date', component: Unbuilt },
} as const satisfies Screens;
