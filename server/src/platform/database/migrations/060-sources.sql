create table projects (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  name text not null,
  "ownerId" uuid not null,
  archived boolean not null default false,
  "deletedAt" timestamptz,
  unique ("companyId", id),
  foreign key ("companyId", "ownerId") references members ("companyId", id)
);
create index on projects ("companyId", archived, lower(name), seq);

create table processes (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  name text not null,
  "ownerId" uuid not null,
  steps jsonb not null,
  "deletedAt" timestamptz,
  unique ("companyId", id),
  foreign key ("companyId", "ownerId") references members ("companyId", id)
);
create index on processes ("companyId", lower(name), seq);

create table process_runs (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "processId" uuid not null,
  "runnerId" uuid not null,
  "assigneeId" uuid not null,
  "startDate" date not null,
  "createdAt" timestamptz not null,
  unique ("companyId", id),
  foreign key ("companyId", "processId") references processes ("companyId", id),
  foreign key ("companyId", "runnerId") references members ("companyId", id),
  foreign key ("companyId", "assigneeId") references members ("companyId", id)
);
create index on process_runs ("processId", seq);

create table meetings (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  title text not null,
  "ownerId" uuid not null,
  "heldAt" timestamptz not null,
  notes text not null,
  "attendeeIds" uuid[] not null,
  "deletedAt" timestamptz,
  unique ("companyId", id),
  foreign key ("companyId", "ownerId") references members ("companyId", id)
);
create index on meetings ("companyId", "heldAt", seq);

create table repeats (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "creatorId" uuid not null,
  "assigneeId" uuid not null,
  source text not null check (source in ('personal', 'project', 'process', 'meeting')),
  "sourceId" uuid,
  -- The title, description and priority of the task to make. Without one, it runs the process that is its source.
  task jsonb check (task is not null or (source = 'process' and "sourceId" is not null)),
  every text not null check (every in ('day', 'week', 'month')),
  weekdays integer[] not null check (every <> 'week' or cardinality(weekdays) > 0),
  "skipDaysOff" boolean not null,
  "startDate" date not null,
  -- The first date that it has not dealt with, and the moment when that date begins.
  "nextDate" date not null,
  "dueAt" timestamptz not null,
  "heldUpBy" text,
  "stoppedAt" timestamptz,
  foreign key ("companyId", "creatorId") references members ("companyId", id),
  foreign key ("companyId", "assigneeId") references members ("companyId", id)
);
create index on repeats ("companyId", seq);
create index on repeats ("dueAt") where "stoppedAt" is null;

create table repeat_instances (
  -- A task's id, or a run's.
  id uuid not null,
  "repeatId" uuid not null references repeats,
  date date not null,
  primary key (id, "repeatId"),
  unique ("repeatId", date)
);
