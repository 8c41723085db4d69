import type { EditTimes } from '@tam/core/tasks/edits';
import type { Task, TaskComment, TaskEvent } from '@tam/core/tasks/entities';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { ColumnType, Generated } from 'kysely';

export interface TaskTables {
  tasks: Omit<Task, 'sourceName'> & {
    seq: Generated<number>;
    completedOn: LocalDate | null;
    countedOn: LocalDate | null;
    deletedAt: Instant | null;
    editedAt: ColumnType<EditTimes, string | undefined, string>;
    formerAssigneeIds: Generated<string[]>;
    searchText: Generated<string>;
  };
  task_events: TaskEvent & { seq: Generated<number>; companyId: string };
  task_comments: TaskComment & { seq: Generated<number>; companyId: string };
}
