import { routes } from '../contract/route';

export const notificationRoutes = routes({});
