import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const notificationScreens = {
  Notifications: { path: 'notifications', component: Unbuilt },
} as const satisfies Screens;
