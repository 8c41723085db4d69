import type { Repeat, Step } from '@tam/core/sources/entities';
import type { Task } from '@tam/core/tasks/entities';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { ColumnType, Generated } from 'kysely';
import type { Json } from '../sql';

export interface SourceTables {
  projects: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    name: string;
    ownerId: string;
    archived: Generated<boolean>;
    deletedAt: Instant | null;
  };
  processes: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    name: string;
    ownerId: string;
    steps: Json<Step[]>;
    deletedAt: Instant | null;
  };
  process_runs: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    processId: string;
    runnerId: string;
    assigneeId: string;
    startDate: LocalDate;
    createdAt: Instant;
  };
  meetings: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    title: string;
    ownerId: string;
    heldAt: Instant;
    notes: string;
    attendeeIds: string[];
    deletedAt: Instant | null;
  };
  repeats: Omit<Repeat, 'title' | 'nextDate' | 'isRun' | 'latestId'> & {
    seq: Generated<number>;
    companyId: string;
    task: ColumnType<Pick<Task, 'title' | 'description' | 'priority'> | null, string | null, string | null>;
    nextDate: LocalDate;
    dueAt: Instant;
    stoppedAt: Instant | null;
  };
  repeat_instances: { id: string; repeatId: string; date: LocalDate };
}
