import { routes } from '../contract/route';

export const checkInRoutes = routes({});
