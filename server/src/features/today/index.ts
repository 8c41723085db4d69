import { todayRoutes as routes } from '@tam/core/today/contract';
import { query, type Feature } from '../../platform/feature';
import { getToday } from './get-today';

export const today: Feature = { handlers: [query(routes.getToday, getToday)] };
