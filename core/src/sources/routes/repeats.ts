import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { repeat } from '../entities';
import { repeatRule } from '../repeats';
import { onSources } from './topics';

export const repeatRoutes = routes({
  listRepeats: {
    ...onSources,
    method: 'GET',
    path: '/repeats',
    summary: 'The repeating work whose tasks the caller may see, newest first',
    query: z.object({
      instanceId: input.id.optional().describe('Only the repeat that this task or run belongs to, if any'),
      ...input.paging,
    }),
    output: output.page(repeat),
  },
  repeatTask: {
    ...onSources,
    method: 'PUT',
    path: '/tasks/:taskId/repeat',
    summary:
      'Repeat a task as it now stands, from its due date on. This changes any repeat that it belongs to',
    body: repeatRule,
    output: repeat,
  },
  stopRepeat: {
    ...onSources,
    method: 'DELETE',
    path: '/repeats/:id',
    summary: 'Stop repeating. What was already made stays',
  },
});
