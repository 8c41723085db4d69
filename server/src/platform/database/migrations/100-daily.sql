-- "submittedAt" is the time that the first submission is judged by; "updatedAt", the action time of the latest.
create table daily_plans (
  id uuid primary key,
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  "taskIds" uuid[] not null,
  "excusedTaskIds" uuid[] not null default '{}',
  "submittedAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  late boolean not null,
  unique ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);

create table daily_reports (
  id uuid primary key,
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  items jsonb not null,
  "submittedAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  late boolean not null,
  "afterClose" jsonb,
  unique ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);

-- "plan" and "report" are what the device claims. A row that costs nothing so far is kept, since it may yet.
create table late_syncs (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  plan jsonb,
  report jsonb,
  points integer not null,
  "costsStreak" boolean not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  "reviewerId" uuid,
  "decidedAt" timestamptz,
  "decisionReason" text,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id)
);
create unique index on late_syncs ("memberId", date) where status = 'pending';
create index on late_syncs ("companyId", seq) where status = 'pending';
