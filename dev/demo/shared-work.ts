import { contract } from '@tam/core/contract';
import type { TaskFields } from '@tam/core/tasks/contract';
import type { TaskStatus } from '@tam/core/tasks/entities';
import { addDays } from '@tam/core/time/dates';
import type { Player, Staff } from './company';
import type { Stage } from './stage';

interface Assignment extends Partial<TaskFields> {
  title: string;
  to: Player;
  /** Days from today. */
  due: number;
  /** What the assignee does with it. Without this it stays as it was given. */
  move?: TaskStatus;
  reason?: string;
}

async function assign({ today }: Stage, by: Player, assignment: Assignment): Promise<string> {
  const { to, due, move, reason, ...fields } = assignment;
  const { id } = await by.call(contract.createTask, {
    ...fields,
    assigneeId: to.id,
    dueDate: addDays(today, due),
  });
  if (move) await to.call(contract.moveTask, { id, to: move, reason });
  return id;
}

async function startProject(stage: Stage, { olga, max, anna, nadia, tomasz }: Staff): Promise<void> {
  const project = await olga.call(contract.createProject, { name: 'New breakfast menu' });
  const tasks: Assignment[] = [
    { title: 'Cost the new recipes', to: max, due: -5, move: 'done' },
    { title: 'Test-bake cardamom buns', to: nadia, due: -4, move: 'done' },
    { title: 'Photograph the new pastries', to: anna, due: 0, priority: 'high', move: 'accepted' },
    { title: 'Sign off the menu prices', to: olga, due: 0, priority: 'high' },
    { title: 'Send the menu to the printer', to: max, due: 2, move: 'accepted' },
    { title: 'Take tasting boxes to the hotels', to: tomasz, due: 5, move: 'accepted' },
  ];
  for (const task of tasks) await assign(stage, olga, { ...task, source: 'project', sourceId: project.id });
}

async function runStocktake({ today }: Stage, { olga, max, anna }: Staff): Promise<void> {
  const { id } = await max.call(contract.createProcess, {
    name: 'Stocktake',
    steps: [
      { title: 'Count the dry store', offsetDays: 0, priority: 'normal' },
      { title: 'Count the cold room', offsetDays: 1, priority: 'normal' },
      { title: 'Reorder what is low', offsetDays: 2, priority: 'high', assigneeId: max.id },
      { title: 'Book the stock value', offsetDays: 3, priority: 'low', assigneeId: olga.id },
    ],
  });
  await max.call(contract.runProcess, {
    processId: id,
    startDate: today,
    assigneeId: anna.id,
    repeat: { every: 'month' },
  });
}

async function holdMeeting(stage: Stage, { olga, max, anna, priya }: Staff): Promise<void> {
  const meeting = await max.call(contract.createMeeting, {
    title: 'Weekly huddle',
    heldAt: stage.moment(-7, '14:00'),
    attendeeIds: [olga.id, max.id, anna.id, priya.id],
    notes:
      'Rye sells out by noon, so we bake twenty more.\nTwo customers asked about sesame.\nThe left oven runs hot.',
  });
  const actionItems: Assignment[] = [
    { title: 'Update the allergen labels', to: anna, due: -2, priority: 'high', move: 'accepted' },
    { title: 'Book the oven service', to: max, due: 0, priority: 'urgent' },
    { title: 'Renew the kiosk lease', to: olga, due: 0 },
    { title: 'Put up the new opening hours', to: priya, due: -3, move: 'done' },
  ];
  for (const item of actionItems)
    await assign(stage, max, { ...item, source: 'meeting', sourceId: meeting.id });
}

async function handOutTasks(stage: Stage, { olga, max, anna, tomasz }: Staff): Promise<void> {
  const description = 'The last delivery was four sacks of rye short.';
  const taskId = await assign(stage, max, {
    title: 'Call the flour mill',
    description,
    to: anna,
    due: 0,
    priority: 'urgent',
  });
  await anna.call(contract.commentOnTask, { taskId, body: 'Shall I ask for a refund, or for the sacks?' });
  await max.call(contract.commentOnTask, { taskId, body: 'The sacks, please. We run out in three days.' });

  const chore = await assign(stage, anna, {
    title: 'Water the window boxes',
    to: anna,
    due: 0,
    priority: 'low',
  });
  await anna.call(contract.repeatTask, { taskId: chore, every: 'day', skipDaysOff: true });
  await assign(stage, olga, { title: 'Draft next week’s roster', to: max, due: 0 });
  const reason = 'The van is at the garage that day';
  await assign(stage, max, {
    title: 'Collect the new shelves',
    to: tomasz,
    due: 1,
    move: 'declined',
    reason,
  });
}

/** A project, a meeting, a process and loose tasks, timed so that Today holds some of each. */
export function scriptSharedWork(stage: Stage, staff: Staff): void {
  stage.at(stage.moment(-7, '11:00'), () => startProject(stage, staff));
  stage.at(stage.moment(-7, '14:30'), () => holdMeeting(stage, staff));
  stage.at(stage.moment(-1, '15:30'), () => runStocktake(stage, staff));
  stage.at(stage.moment(-1, '16:20'), () => handOutTasks(stage, staff));
}
