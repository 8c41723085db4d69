-- Holds the latest settings. Those that judge a day are also kept, by date, in rule_versions.
create table companies (
  id uuid primary key,
  name text not null,
  "inviteCode" text not null unique,
  timezone text not null,
  "planDeadline" text not null,
  "reportDeadline" text not null,
  "lateGraceMin" integer not null,
  "streakRewardDays" integer not null,
  "streakRewardPoints" integer not null,
  "missingPlanPoints" integer not null,
  "latePlanPoints" integer not null,
  "missingReportPoints" integer not null,
  "lateReportPoints" integer not null,
  "lateCheckinPoints" integer not null,
  "overtimeWeeklyMin" integer,
  "leaveDaysPerYear" numeric not null default 12,
  "carryOverMaxDays" numeric not null default 0,
  "warningsFlag" boolean not null default false,
  "browserCheckIns" text not null default 'allow' check ("browserCheckIns" in ('allow', 'review', 'off')),
  "photoKeepDays" integer,
  "lockedThrough" date,
  "createdAt" timestamptz not null
);

-- The earliest version also holds for every date before it.
create table rule_versions (
  "companyId" uuid not null references companies,
  "validFrom" date not null,
  rules jsonb not null,
  primary key ("companyId", "validFrom")
);

-- Points and streaks are derived by settlement.
create table members (
  id uuid primary key,
  "companyId" uuid not null references companies,
  "authUid" uuid not null unique,
  name text not null,
  role text not null check (role in ('employee', 'manager', 'admin')),
  "managerId" uuid,
  points integer not null default 0,
  "currentStreak" integer not null default 0,
  "bestStreak" integer not null default 0,
  active boolean not null default true,
  "clocksIn" boolean not null default true,
  "plansDaily" boolean not null default true,
  "joinedAt" timestamptz not null,
  "startDate" date not null,
  "endDate" date,
  unique ("companyId", id),
  foreign key ("companyId", "managerId") references members ("companyId", id)
);
create index on members ("companyId", name, id);
create index on members ("managerId");
create index on members ("companyId") where role = 'admin' and active;

-- Dated changes of clocksIn and plansDaily. Before a member's first version, both are on.
create table duty_versions (
  "companyId" uuid not null,
  "memberId" uuid not null,
  "validFrom" date not null,
  "clocksIn" boolean not null,
  "plansDaily" boolean not null,
  primary key ("memberId", "validFrom"),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);

-- From a deactivation until the reactivation, if there was one.
create table away_spells (
  seq bigint generated always as identity primary key,
  "companyId" uuid not null,
  "memberId" uuid not null,
  "leftAt" timestamptz not null,
  "backAt" timestamptz,
  foreign key ("companyId", "memberId") references members ("companyId", id)
);
create index on away_spells ("memberId");

create table workplaces (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null references companies,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  "radiusM" integer not null,
  "createdAt" timestamptz not null,
  "archivedAt" timestamptz,
  unique ("companyId", id)
);

create table audit_entries (
  seq bigint generated always as identity primary key,
  "companyId" uuid not null,
  "actorId" uuid not null,
  at timestamptz not null,
  kind text not null,
  summary text not null,
  "memberId" uuid,
  changes jsonb not null,
  reason text,
  foreign key ("companyId", "actorId") references members ("companyId", id),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);
create index on audit_entries ("companyId", seq);
create index on audit_entries ("companyId", kind, seq);
create index on audit_entries ("memberId", seq);
