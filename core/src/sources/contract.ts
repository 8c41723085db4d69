import { routes } from '../contract/route';

export const sourceRoutes = routes({});
