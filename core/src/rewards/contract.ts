import { routes } from '../contract/route';

export const rewardRoutes = routes({});
