import { dailyRoutes as routes } from '@tam/core/daily/contract';
import { command, type Feature } from '../../platform/feature';
import { decideLateSync } from './late-syncs';
import { submitPlan } from './plan';
import { submitReport } from './report';

export const daily: Feature = {
  handlers: [
    command(routes.submitPlan, submitPlan),
    command(routes.submitReport, submitReport),
    command(routes.decideLateSync, decideLateSync),
  ],
};
