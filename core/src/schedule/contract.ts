import { routes } from '../contract/route';

export const scheduleRoutes = routes({});
