import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';
import { TaskScreen } from './task-screen';
import { WorkScreen } from './work-screen';

export const workTab = {
  Work: { path: 'work', component: WorkScreen },
} as const satisfies Screens;

export const taskScreens = {
  Task: { path: 'tasks/:id', component: TaskScreen },
  TaskEditor: { path: 'edit-task', component: lazy(() => import('./editor-screen')) },
} as const satisfies Screens;
