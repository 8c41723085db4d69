import { routes } from '../contract/route';

export const taskRoutes = routes({});
