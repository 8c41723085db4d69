import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const workTab = {
  Work: { path: 'work', component: Unbuilt },
} as const satisfies Screens;

export const taskScreens = {
  Task: { path: 'tasks/:id', component: Unbuilt },
  TaskEditor: { path: 'edit-task', component: Unbuilt },
} as const satisfies Screens;
