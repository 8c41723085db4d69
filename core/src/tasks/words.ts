import type { Priority, Source, TaskStatus } from './entities';

export const PRIORITY_NAMES: Record<Priority, string> = {
  urgent: 'Urgent',
  high: 'High',
  normal: 'Normal',
  low: 'Low',
};

export const SOURCE_NAMES: Record<Source, string> = {
  personal: 'Personal',
  project: 'Project',
  process: 'Process',
  meeting: 'Meeting',
};

export const STATUS_NAMES: Record<TaskStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  in_progress: 'In progress',
  done: 'Done',
  declined: 'Declined',
  cancelled: 'Cancelled',
};
