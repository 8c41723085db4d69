import { routes } from '../contract/route';

export const attendanceRoutes = routes({});
