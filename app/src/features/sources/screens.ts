import type { Screens } from '../../navigation/screens';
import { Unbuilt } from '../../navigation/unbuilt';

export const sourceScreens = {
  Projects: { path: 'projects', component: Unbuilt },
  Project: { path: 'projects/:id', component: Unbuilt },
  Processes: { path: 'processes', component: Unbuilt },
  Process: { path: 'processes/:id', component: Unbuilt },
  Meetings: { path: 'meetings', component: Unbuilt },
  Meeting: { path: 'meetings/:id', component: Unbuilt },
  Repeats: { path: 'repeats', component: Unbuilt },
} as const satisfies Screens;
