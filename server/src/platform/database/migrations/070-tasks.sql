create table tasks (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  title text not null,
  description text,
  priority text not null check (priority in ('urgent', 'high', 'normal', 'low')),
  source text not null check (source in ('personal', 'project', 'process', 'meeting')),
  "sourceId" uuid,
  "runId" uuid,
  "creatorId" uuid not null,
  "assigneeId" uuid not null,
  "dueDate" date not null,
  status text not null check (status in ('pending', 'accepted', 'in_progress', 'done', 'declined', 'cancelled')),
  "declineReason" text,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "completedAt" timestamptz,
  "deletedAt" timestamptz,
  unique (id, "companyId"),
  foreign key ("companyId", "runId") references process_runs ("companyId", id),
  foreign key ("companyId", "creatorId") references members ("companyId", id),
  foreign key ("companyId", "assigneeId") references members ("companyId", id)
);
create index on tasks ("assigneeId", "dueDate") where status in ('pending', 'accepted', 'in_progress');
create index on tasks ("assigneeId", "completedAt") where status = 'done';
create index on tasks ("sourceId") where "sourceId" is not null;

create table task_events (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "taskId" uuid not null,
  "actorId" uuid not null,
  "fromStatus" text,
  "toStatus" text not null,
  at timestamptz not null,
  note text,
  foreign key ("companyId", "taskId") references tasks ("companyId", id),
  foreign key ("companyId", "actorId") references members ("companyId", id)
);
create index on task_events ("taskId");

create table task_comments (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "taskId" uuid not null,
  "authorId" uuid not null,
  body text not null,
  at timestamptz not null,
  foreign key ("companyId", "taskId") references tasks ("companyId", id),
  foreign key ("companyId", "authorId") references members ("companyId", id)
);
create index on task_comments ("taskId");
