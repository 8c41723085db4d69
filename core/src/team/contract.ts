import { routes } from '../contract/route';

export const teamRoutes = routes({});
