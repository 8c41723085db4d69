import { routes } from '../contract/route';

export const leaveRoutes = routes({});
