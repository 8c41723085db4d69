import { meetingRoutes } from './routes/meetings';
import { processRoutes } from './routes/processes';
import { projectRoutes } from './routes/projects';

export const sourceRoutes = { ...projectRoutes, ...processRoutes, ...meetingRoutes };
