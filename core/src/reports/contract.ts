import { routes } from '../contract/route';

export const reportRoutes = routes({});
