import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { taskFields } from '../../tasks/contract';
import { priority, task } from '../../tasks/entities';
import { processTemplate, run } from '../entities';
import { repeatRule } from '../repeats';
import { onSources, onSourcesAndTasks } from './topics';

export const MOST_STEPS = 100;

const offsetDays = input.integer(0, 1000).describe("Calendar days from the run's start to the due date");

export const stepFields = z.object({
  title: taskFields.shape.title,
  offsetDays,
  priority,
  assigneeId: input.id.nullish(),
});

const stepsOf = <Step extends z.ZodType>(step: Step): z.ZodArray<Step> =>
  input.list(step, MOST_STEPS).min(1, 'Add at least one step.');

export const processFields = z.object({
  name: input.requiredText(200, 'Enter a name.'),
  steps: stepsOf(stepFields),
});

/** In a request, a step needs only its title. */
const processBody = processFields.extend({
  steps: stepsOf(
    stepFields.extend({ offsetDays: offsetDays.default(0), priority: priority.default('normal') }),
  ),
});

export const processRoutes = routes({
  listProcesses: {
    ...onSources,
    method: 'GET',
    path: '/processes',
    summary: "The company's processes, by name",
    query: z.object(input.paging),
    output: output.page(processTemplate),
  },
  createProcess: {
    ...onSources,
    role: 'manager',
    method: 'POST',
    path: '/processes',
    summary: 'Add a process: a template of steps',
    body: processBody.extend({ id: input.id.nullish() }),
    output: processTemplate,
    status: 201,
  },
  getProcess: {
    ...onSources,
    method: 'GET',
    path: '/processes/:id',
    summary: 'A process',
    output: processTemplate,
  },
  updateProcess: {
    ...onSourcesAndTasks,
    method: 'PATCH',
    path: '/processes/:id',
    summary: 'Edit a process. Earlier runs stay as they are',
    body: processBody.partial(),
    output: processTemplate,
  },
  deleteProcess: {
    ...onSources,
    method: 'DELETE',
    path: '/processes/:id',
    summary: 'Remove a process. The tasks of its runs stay',
  },
  listRuns: {
    ...onSourcesAndTasks,
    method: 'GET',
    path: '/processes/:processId/runs',
    summary: "A process's runs with their progress, newest first",
    query: z.object(input.paging),
    output: output.page(run),
  },
  runProcess: {
    ...onSourcesAndTasks,
    method: 'POST',
    path: '/processes/:processId/runs',
    summary: 'Make a task of every step, or of none: by default from today, for the caller',
    body: z.object({
      id: input.id.nullish(),
      startDate: input.date.nullish(),
      assigneeId: input.id.nullish(),
      repeat: repeatRule.nullish(),
    }),
    output: run.extend({ tasks: z.array(task) }),
    status: 201,
  },
  getRun: {
    ...onSourcesAndTasks,
    method: 'GET',
    path: '/runs/:id',
    summary: 'A run and its progress. `GET /tasks?runId=` lists its tasks',
    output: run.extend({ processName: z.string() }),
  },
});
