create table daily_plans (
  id uuid primary key,
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  "taskIds" uuid[] not null,
  "excusedTaskIds" uuid[] not null default '{}',
  "submittedAt" timestamptz not null,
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
  late boolean not null,
  unique ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);
