import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';

export interface TaskTables {
  tasks: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    title: string;
    description: string | null;
    priority: 'urgent' | 'high' | 'normal' | 'low';
    source: 'personal' | 'project' | 'process' | 'meeting';
    sourceId: string | null;
    runId: string | null;
    creatorId: string;
    assigneeId: string;
    dueDate: LocalDate;
    status: 'pending' | 'accepted' | 'in_progress' | 'done' | 'declined' | 'cancelled';
    declineReason: string | null;
    createdAt: Instant;
    updatedAt: Instant;
    completedAt: Instant | null;
    deletedAt: Instant | null;
  };
  task_events: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    taskId: string;
    actorId: string;
    fromStatus: string | null;
    toStatus: string;
    at: Instant;
    note: string | null;
  };
  task_comments: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    taskId: string;
    authorId: string;
    body: string;
    at: Instant;
  };
}
