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
  -- The company's date at completedAt. The task was on time if this is not after dueDate.
  "completedOn" date,
  -- The date that reports count a done task on: completedOn, or the first open date if that was locked by then.
  "countedOn" date,
  "deletedAt" timestamptz,
  -- The action time of the edit that last set each field.
  "editedAt" jsonb not null default '{}',
  "formerAssigneeIds" uuid[] not null default '{}',
  -- The title and description without letter case and accents.
  "searchText" text not null default '',
  unique (id, "companyId"),
  foreign key ("companyId", "runId") references process_runs ("companyId", id),
  foreign key ("companyId", "creatorId") references members ("companyId", id),
  foreign key ("companyId", "assigneeId") references members ("companyId", id)
);
create index on tasks ("companyId", seq);
create index on tasks ("assigneeId", status, "dueDate");
create index on tasks ("assigneeId", "countedOn") include ("companyId", "completedOn", "dueDate") where status = 'done';
-- "Assigned by me" in its order. The ranks are core's STATUS_RANK.
create index on tasks (
  "creatorId",
  (('{"declined":0,"pending":1,"accepted":1,"in_progress":1,"done":2,"cancelled":3}'::jsonb -> status)::integer),
  "dueDate"
) where "creatorId" <> "assigneeId";
create index on tasks ("companyId") where "sourceId" is not null;
create index on tasks ("sourceId") where "sourceId" is not null;
create index on tasks ("runId") where "runId" is not null;

create table task_events (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "taskId" uuid not null,
  "actorId" uuid not null,
  "fromStatus" text,
  "toStatus" text not null,
  "assigneeId" uuid,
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
create index on task_comments ("authorId");
