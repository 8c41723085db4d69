import { z } from 'zod';
import * as input from '../contract/input';
import { routes } from '../contract/route';
import { dailyPlan, dailyReport, lateSync, routineDay } from './entities';

/** As many as Today lists, so that the suggested plan always fits. */
const MOST_PLANNED_TASKS = 500;
export const LONGEST_NOTE = 1000;

const answer = z.object({
  taskId: input.id,
  done: z.boolean('Say whether it is done.'),
  note: input.text(LONGEST_NOTE).nullish(),
});
/** What a member says of one planned task. */
export type Answer = z.infer<typeof answer>;

const eachTaskOnce = (items: Answer[]): boolean =>
  new Set(items.map((item) => item.taskId)).size === items.length;

export const dailyRoutes = routes({
  submitPlan: {
    method: 'PUT',
    path: '/daily-plans/:date',
    summary: 'Submit or change the plan for the current work date or the next working day',
    role: 'employee',
    topics: ['daily', 'tasks', 'rewards'],
    body: z.object({ taskIds: input.ids(MOST_PLANNED_TASKS).min(1, 'Pick at least one task.') }),
    output: dailyPlan,
  },
  submitReport: {
    method: 'PUT',
    path: '/daily-reports/:date',
    summary: 'Submit or amend the report on a plan',
    role: 'employee',
    topics: ['daily', 'tasks', 'rewards'],
    body: z.object({
      items: input.list(answer, MOST_PLANNED_TASKS).refine(eachTaskOnce, 'Report on each task once.'),
    }),
    output: dailyReport,
  },
  listRoutineDays: {
    method: 'GET',
    path: '/routine-days',
    summary: "A month of a member's plans and reports, newest first, with the working days that lack them",
    role: 'employee',
    topics: ['daily', 'rewards', 'tasks', 'schedule'],
    query: z.object({ month: input.month, memberId: input.id.optional() }),
    output: z.object({ items: z.array(routineDay) }),
  },
  decideLateSync: {
    method: 'POST',
    path: '/late-syncs/:id/decision',
    summary: 'Accept or reject the own time of a plan or report that waited on a device',
    role: 'manager',
    topics: ['daily', 'rewards'],
    body: input.decision,
    output: lateSync,
  },
});
