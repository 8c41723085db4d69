import { routes } from '../contract/route';

export const dailyRoutes = routes({});
