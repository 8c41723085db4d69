import { z } from 'zod';
import { routes } from '../contract/route';
import { approvals } from './approvals';
import { boardEntry } from './entities';

const BOARD_TOPICS = ['attendance', 'daily', 'tasks', 'schedule', 'leave', 'company'] as const;

export const teamRoutes = routes({
  getTeamBoard: {
    method: 'GET',
    path: '/team-board',
    summary: "How the day stands for each of the caller's people, exceptions first",
    role: 'manager',
    topics: BOARD_TOPICS,
    output: z.object({ items: z.array(boardEntry) }),
  },
  getBoardEntry: {
    method: 'GET',
    path: '/team-board/:memberId',
    summary: 'How the day stands for one member',
    role: 'manager',
    topics: BOARD_TOPICS,
    output: boardEntry,
  },
  getApprovals: {
    method: 'GET',
    path: '/approvals',
    summary: 'Everything that the caller is to decide: of each kind, the oldest 200',
    role: 'manager',
    topics: ['leave', 'check-ins', 'attendance', 'daily', 'rewards', 'company'],
    output: approvals,
  },
});
