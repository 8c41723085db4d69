import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { project } from '../entities';
import { onSources, onSourcesAndTasks } from './topics';

const name = input.requiredText(200, 'Enter a name.');

export const projectRoutes = routes({
  listProjects: {
    ...onSourcesAndTasks,
    method: 'GET',
    path: '/projects',
    summary: "The company's projects by name, archived ones last",
    query: z.object({ archived: z.enum(['true', 'false']).optional(), ...input.paging }),
    output: output.page(project),
  },
  createProject: {
    ...onSources,
    method: 'POST',
    path: '/projects',
    summary: 'Add a project, which the caller then owns',
    body: z.object({ id: input.id.nullish(), name, archived: z.boolean().nullish() }),
    output: project,
    status: 201,
  },
  getProject: {
    ...onSourcesAndTasks,
    method: 'GET',
    path: '/projects/:id',
    summary: 'A project and its progress. `GET /tasks?sourceId=` lists its tasks',
    output: project,
  },
  updateProject: {
    ...onSourcesAndTasks,
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Rename, archive or restore a project. An archived one takes no new tasks',
    body: z.object({ name, archived: z.boolean() }).partial(),
    output: project,
  },
  deleteProject: {
    ...onSources,
    method: 'DELETE',
    path: '/projects/:id',
    summary: 'Remove a project. Its tasks stay',
  },
});
