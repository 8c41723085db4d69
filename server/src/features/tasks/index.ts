import { taskRoutes as routes } from '@tam/core/tasks/contract';
import { command, query, type Feature } from '../../platform/feature';
import { deleteTask } from './cancel';
import { createTask } from './create';
import { commentOnTask, getTask } from './detail';
import { updateTask } from './edit';
import { listTasks } from './list';
import { moveTask } from './move';

export const tasks: Feature = {
  handlers: [
    query(routes.listTasks, listTasks),
    command(routes.createTask, createTask),
    query(routes.getTask, getTask),
    command(routes.updateTask, updateTask),
    command(routes.deleteTask, deleteTask),
    command(routes.moveTask, moveTask),
    command(routes.commentOnTask, commentOnTask),
  ],
};
