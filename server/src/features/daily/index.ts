import { dailyRoutes as routes } from '@tam/core/daily/contract';
import { command, query, type Feature } from '../../platform/feature';
import { listRoutineDays } from './history';
import { decideLateSync } from './late-syncs';
import { submitPlan } from './plan';
import { submitReport } from './report';

export const daily: Feature = {
  handlers: [
    command(routes.submitPlan, submitPlan),
    command(routes.submitReport, submitReport),
    query(routes.listRoutineDays, listRoutineDays),
    command(routes.decideLateSync, decideLateSync),
  ],
};
