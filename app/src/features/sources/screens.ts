import { lazy } from 'react';
import type { Screens } from '../../navigation/screens';

export const sourceScreens = {
  Projects: { path: 'projects', component: lazy(() => import('./projects-screen')) },
  Project: { path: 'projects/:id', component: lazy(() => import('./project-screen')) },
  Processes: { path: 'processes', component: lazy(() => import('./processes-screen')) },
  Process: { path: 'processes/:id', component: lazy(() => import('./process-screen')) },
  ProcessEditor: { path: 'edit-process', component: lazy(() => import('./process-editor-screen')) },
  Run: { path: 'runs/:id', component: lazy(() => import('./run-screen')) },
  Meetings: { path: 'meetings', component: lazy(() => import('./meetings-screen')) },
  Meeting: { path: 'meetings/:id', component: lazy(() => import('./meeting-screen')) },
  MeetingEditor: { path: 'edit-meeting', component: lazy(() => import('./meeting-editor-screen')) },
  Repeats: { path: 'repeats', component: lazy(() => import('./repeats-screen')) },
} as const satisfies Screens;
