import { holidayRoutes } from './routes/holidays';
import { rosterRoutes } from './routes/roster';
import { shiftRoutes } from './routes/shifts';

export const scheduleRoutes = { ...shiftRoutes, ...holidayRoutes, ...rosterRoutes };
