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
