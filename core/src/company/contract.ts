import { routes } from '../contract/route';

export const companyRoutes = routes({});
