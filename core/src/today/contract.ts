import { routes } from '../contract/route';

export const todayRoutes = routes({});
