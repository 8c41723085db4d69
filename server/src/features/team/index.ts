import { teamRoutes as routes } from '@tam/core/team/contract';
import { query, type Feature } from '../../platform/feature';
import { getApprovals } from './approvals';
import { getBoardEntry, getTeamBoard } from './board';

export const team: Feature = {
  handlers: [
    query(routes.getTeamBoard, getTeamBoard),
    query(routes.getBoardEntry, getBoardEntry),
    query(routes.getApprovals, getApprovals),
  ],
};
