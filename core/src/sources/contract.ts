import { meetingRoutes } from './routes/meetings';
import { processRoutes } from './routes/processes';
import { projectRoutes } from './routes/projects';
import { repeatRoutes } from './routes/repeats';

export const sourceRoutes = { ...projectRoutes, ...processRoutes, ...meetingRoutes, ...repeatRoutes };
